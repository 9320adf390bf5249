import AtSign from 'lucide-react-native/icons/at-sign';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_EMAIL_COUNT } from '../domain/limits';
import {
  AppText,
  AppTextInput,
  Avatar,
  Chip,
  createThemedStyles,
  Icon,
  InlineMessage,
  RADII,
  Touchable,
} from '../ui';
import { Field, InputFrame } from './Field';
import { useEmailField } from './useEmailField';
import { useFieldFocus } from './useFieldFocus';
import { useOnKeyboardShow } from './useOnKeyboardShow';

const PROBLEM_KEYS = {
  emailInvalid: 'forms.errors.emailInvalid',
  emailDuplicate: 'forms.errors.emailDuplicate',
  emailLimit: 'forms.errors.emailLimit',
} as const;

interface AddressChipProps {
  address: string;
  onRemove: (address: string) => void;
}

function AddressChip({ address, onRemove }: AddressChipProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('forms.emails.remove', { address })}
      onPress={() => {
        onRemove(address);
      }}
      style={styles.chipTarget}
    >
      <View style={styles.chip}>
        <Avatar address={address} />
        <AppText variant="secondary" weight="medium" style={styles.address}>
          {address}
        </AppText>
        <Icon icon={X} size={14} color="textOnMuted" />
      </View>
    </Touchable>
  );
}

/** Edits the form value `emails`, an `EmailInput`. */
export function EmailField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const emails = useEmailField();
  const { containerRef, scrollIntoView } = useFieldFocus(emails.registerRef);
  const [isFocused, setIsFocused] = useState(false);
  // The system reveals only the input, not the message and suggestions below it.
  useOnKeyboardShow(isFocused, scrollIntoView);

  return (
    <Field label={t('common.responsible')}>
      {emails.addresses.length > 0 && (
        <View style={styles.chipList}>
          {emails.addresses.map(address => (
            <AddressChip
              key={address}
              address={address}
              onRemove={emails.removeAddress}
            />
          ))}
        </View>
      )}
      <Field ref={containerRef}>
        <InputFrame
          isFocused={isFocused}
          hasError={emails.problem !== undefined}
          style={styles.frame}
        >
          <Icon icon={AtSign} size={18} color="textMuted" />
          <AppTextInput
            aria-label={t('forms.emails.input')}
            placeholder={t('forms.emails.input')}
            value={emails.pendingText}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior={emails.pendingText ? 'submit' : 'blurAndSubmit'}
            onChangeText={emails.changeText}
            onSubmitEditing={() => {
              emails.commitText(emails.pendingText);
            }}
            onFocus={() => {
              setIsFocused(true);
            }}
            onBlur={() => {
              setIsFocused(false);
            }}
            style={styles.input}
          />
        </InputFrame>
        {emails.problem && (
          <InlineMessage
            message={t(PROBLEM_KEYS[emails.problem], {
              maxCount: MAX_EMAIL_COUNT,
            })}
          />
        )}
      </Field>
      {emails.suggestions.length > 0 && (
        <View style={styles.chipList}>
          {emails.suggestions.map(address => (
            <Chip
              key={address}
              icon={Plus}
              label={address}
              aria-label={t('forms.emails.add', { address })}
              onPress={() => {
                emails.commitText(address);
              }}
            />
          ))}
        </View>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(colors => ({
  chipList: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -4,
  },
  chipTarget: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 4,
    paddingRight: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  address: { flexShrink: 1 },
  frame: { paddingLeft: 14 },
  input: { flex: 1, minHeight: 46, paddingHorizontal: 8 },
}));
