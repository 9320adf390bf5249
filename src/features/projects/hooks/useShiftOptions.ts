import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../../shared/domain/entities';
import {
  calculateShift,
  MAX_SHIFT_AMOUNT,
  parseShiftAmount,
} from '../domain/shift';

const UNITS = {
  days: { dayCount: 1, durationKey: 'planning.shift.dayCount' },
  weeks: { dayCount: 7, durationKey: 'planning.shift.weekCount' },
} as const;

const DIRECTIONS = {
  earlier: {
    sign: -1,
    confirmKey: 'planning.shift.confirmEarlier',
    doneKey: 'planning.shift.doneEarlier',
  },
  later: {
    sign: 1,
    confirmKey: 'planning.shift.confirmLater',
    doneKey: 'planning.shift.doneLater',
  },
} as const;

const PROBLEM_KEYS = {
  invalidAmount: 'planning.shift.invalidAmount',
  noDates: 'planning.shift.noDates',
  outOfRange: 'planning.shift.outOfRange',
} as const;

interface ShiftOptions {
  milestoneId: string | null;
  direction: keyof typeof DIRECTIONS;
  amountText: string;
  unit: keyof typeof UNITS;
}

const DEFAULT_OPTIONS: ShiftOptions = {
  milestoneId: null,
  direction: 'later',
  amountText: '1',
  unit: 'weeks',
};

/** The choices in the "Shift dates" sheet, and what they would do to the plan. */
export function useShiftOptions(initialPlan: Plan) {
  const { t } = useTranslation();
  // The closing sheet must not preview a second shift of the shifted plan.
  const [plan] = useState(initialPlan);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const { milestoneId } = options;
  const unit = UNITS[options.unit];
  const direction = DIRECTIONS[options.direction];
  const amount = parseShiftAmount(options.amountText) ?? 0;
  const dayCount = direction.sign * amount * unit.dayCount;
  const result = useMemo(
    () => calculateShift(plan, { milestoneId, dayCount }),
    [plan, milestoneId, dayCount],
  );
  const problem = amount === 0 ? 'invalidAmount' : result.problem;
  const duration = t(unit.durationKey, { count: amount });

  return {
    options,
    updateOptions: (changes: Partial<ShiftOptions>) => {
      setOptions({ ...options, ...changes });
    },
    result,
    problemText:
      problem && t(PROBLEM_KEYS[problem], { maxAmount: MAX_SHIFT_AMOUNT }),
    confirmLabel: problem
      ? t('planning.shift.title')
      : t(direction.confirmKey, { duration }),
    request: {
      projectId: plan.project.id,
      milestoneId,
      dayCount,
      undoMessage: t(direction.doneKey, { duration }),
    },
  };
}

export type ShiftRequest = ReturnType<typeof useShiftOptions>['request'];
