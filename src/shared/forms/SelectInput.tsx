import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { AppText, createThemedStyles, Icon, TYPOGRAPHY, useTheme } from '../ui';
import { InputFrame } from './Field';

// The picker cannot hold null.
const NONE_VALUE = 'none';

interface SelectInputProps {
  label: string;
  noneLabel: string;
  options: readonly { value: string; label: string }[];
  /** A value that is not among `options` shows as `noneLabel`, and is left as it is. */
  value: string | null;
  leading: ReactNode;
  onChange: (value: string | null) => void;
}

/** The system picker for one optional choice. */
export function SelectInput({
  label,
  noneLabel,
  options,
  value,
  leading,
  onChange,
}: SelectInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const noneOption = { value: NONE_VALUE, label: noneLabel };
  const selectedOption =
    options.find(option => option.value === value) ?? noneOption;

  // The picker also reports prop changes, with the value that it was given.
  function handleValueChange(newValue: string) {
    if (newValue !== selectedOption.value) {
      onChange(newValue === NONE_VALUE ? null : newValue);
    }
  }

  return (
    <InputFrame style={styles.frame}>
      <PickerSelect
        items={[noneOption, ...options].map(option => ({
          ...option,
          key: option.value,
        }))}
        value={selectedOption.value}
        onValueChange={handleValueChange}
        placeholder={{}}
        doneText={t('common.done')}
        darkTheme={isDark}
        fixAndroidTouchableBug
        pickerProps={{ accessibilityLabel: label }}
        touchableWrapperProps={{
          accessibilityRole: 'combobox',
          'aria-label': label,
          'aria-valuetext': selectedOption.label,
          activeOpacity: 0.6,
        }}
        style={{ inputWeb: styles.selection, chevronContainer: styles.hidden }}
      >
        <View pointerEvents="none" style={styles.selection}>
          <AppText numberOfLines={2}>{selectedOption.label}</AppText>
        </View>
      </PickerSelect>
      <View style={[styles.adornment, styles.leading]}>{leading}</View>
      <View style={[styles.adornment, styles.trailing]}>
        <Icon icon={ChevronDown} size={18} color="textMuted" />
      </View>
    </InputFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { flexDirection: 'column', alignItems: 'stretch' },
  selection: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    justifyContent: 'center',
    minHeight: 46,
    paddingLeft: 38,
    paddingRight: 40,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  hidden: { opacity: 0 },
  adornment: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 20,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  leading: { left: 12 },
  trailing: { right: 12 },
}));
