import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../../../shared/domain/entities';
import { usePlanWrite } from '../../../../shared/query';
import {
  Button,
  InlineMessage,
  SegmentedControl,
  Sheet,
  SPACING,
  type SheetController,
} from '../../../../shared/ui';
import { shiftSchedule } from '../../application/shiftSchedule';
import {
  useShiftOptions,
  type ShiftRequest,
} from '../../hooks/useShiftOptions';
import { MilestoneSelect } from '../MilestoneSelect';
import { AmountStepper } from './AmountStepper';
import { ShiftPreview } from './ShiftPreview';

interface ShiftFormProps {
  plan: Plan;
  onConfirm: (request: ShiftRequest) => void;
}

function ShiftForm({ plan, onConfirm }: ShiftFormProps) {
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
      <Button
        label={confirmLabel}
        disabled={problemText !== null}
        onPress={() => {
          onConfirm(request);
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
  const write = usePlanWrite<ShiftRequest>(shiftSchedule, {
    buildUndoMessage: (_change, { undoMessage }) => undoMessage,
  });
  return (
    <Sheet controller={controller} title={t('planning.shift.title')}>
      <ShiftForm
        plan={plan}
        onConfirm={request => {
          controller.close(() => {
            write.mutate(request);
          });
        }}
      />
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
