import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../../shared/domain/entities';
import {
  Button,
  InlineMessage,
  SegmentedControl,
  Sheet,
  SPACING,
  type SheetController,
} from '../../../../shared/ui';
import { useShiftOptions } from '../../hooks/useShiftOptions';
import { useShiftWrite } from '../../hooks/useShiftWrite';
import { MilestoneSelect } from '../MilestoneSelect';
import { AmountStepper } from './AmountStepper';
import { ShiftPreview } from './ShiftPreview';

interface ShiftFormProps {
  plan: Plan;
  write: ReturnType<typeof useShiftWrite>;
}

function ShiftForm({ plan, write }: ShiftFormProps) {
  const { t } = useTranslation();
  const { options, updateOptions, result, problemText, confirmLabel, request } =
    useShiftOptions(plan);

  return (
    <>
      {plan.milestones.length > 0 && (
        <MilestoneSelect
          label={t('planning.shift.scope')}
          noneLabel={t('planning.shift.wholeProject')}
          milestones={plan.milestones}
          value={options.milestoneId}
          onChange={milestoneId => {
            updateOptions({ milestoneId });
          }}
        />
      )}
      <View style={styles.row}>
        <View style={styles.stepper}>
          <AmountStepper
            text={options.amountText}
            onChangeText={amountText => {
              updateOptions({ amountText });
            }}
          />
        </View>
        <View style={styles.units}>
          <SegmentedControl
            label={t('planning.shift.unit')}
            options={[
              { value: 'days', label: t('planning.shift.days') },
              { value: 'weeks', label: t('planning.shift.weeks') },
            ]}
            value={options.unit}
            onChange={unit => {
              updateOptions({ unit });
            }}
          />
        </View>
      </View>
      <SegmentedControl
        label={t('planning.shift.direction')}
        options={[
          { value: 'earlier', label: t('planning.shift.earlier') },
          { value: 'later', label: t('planning.shift.later') },
        ]}
        value={options.direction}
        onChange={direction => {
          updateOptions({ direction });
        }}
      />
      {problemText === null ? (
        <ShiftPreview result={result} />
      ) : (
        <InlineMessage kind="banner" message={problemText} />
      )}
      {write.hasFailed && (
        <InlineMessage kind="banner" message={t('common.saveError')} />
      )}
      <Button
        aria-busy={write.isPending}
        label={confirmLabel}
        disabled={problemText !== null}
        onPress={() => {
          write.confirm(request);
        }}
      />
    </>
  );
}

interface ShiftSheetProps {
  plan: Plan;
  controller: SheetController;
}

export function ShiftSheet({ plan, controller }: ShiftSheetProps) {
  const { t } = useTranslation();
  const write = useShiftWrite(controller);
  return (
    <Sheet
      controller={controller}
      title={t('planning.shift.title')}
      onRequestClose={write.cancel}
    >
      <ShiftForm plan={plan} write={write} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  stepper: { flexGrow: 1, flexBasis: 148 },
  units: { flexGrow: 1, minWidth: 160 },
});
