import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InputFrame } from '../../../../shared/forms';
import { AppTextInput, IconButton } from '../../../../shared/ui';
import { MAX_SHIFT_AMOUNT, parseShiftAmount } from '../../domain/shift';

interface AmountStepperProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function AmountStepper({ text, onChangeText }: AmountStepperProps) {
  const { t } = useTranslation();
  const amount = parseShiftAmount(text);

  function stepBy(step: number) {
    onChangeText(String(amount === null ? 1 : amount + step));
  }

  return (
    <InputFrame hasError={amount === null} style={styles.frame}>
      <IconButton
        icon={Minus}
        size={18}
        color="primaryText"
        label={t('planning.shift.decrease')}
        disabled={amount === 1}
        onPress={() => {
          stepBy(-1);
        }}
      />
      <AppTextInput
        aria-label={t('planning.shift.amount')}
        variant="cardTitle"
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <IconButton
        icon={Plus}
        size={18}
        color="primaryText"
        label={t('planning.shift.increase')}
        disabled={amount === MAX_SHIFT_AMOUNT}
        onPress={() => {
          stepBy(1);
        }}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 44 },
  input: { flex: 1, textAlign: 'center' },
});
