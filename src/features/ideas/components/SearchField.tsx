import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppTextInput,
  COMPACT_FONT_SCALE,
  createThemedStyles,
  Icon,
  IconButton,
  RADII,
  useTheme,
} from '../../../shared/ui';

// Each word is one SQL parameter, and SQLite on Android allows 999.
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon icon={Search} size={18} color="textOnMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={t('ideas.search.label')}
        placeholder={t('ideas.search.label')}
        placeholderTextColor={colors.textOnMuted}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="textOnMuted"
          label={t('ideas.search.clear')}
          onPress={() => {
            onChange('');
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, paddingLeft: 8 },
}));
