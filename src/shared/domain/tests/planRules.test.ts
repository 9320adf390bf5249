import {
  calculateProgressPercent,
  isMilestoneOverdue,
  isOutsideProjectRange,
  isTaskOverdue,
} from '../planRules';

const TODAY = '2026-03-11';

describe('calculateProgressPercent', () => {
  it('rounds to a whole percent', () => {
    expect(calculateProgressPercent({ doneCount: 2, taskCount: 3 })).toBe(67);
  });

  it('returns null without tasks', () => {
    expect(calculateProgressPercent({ doneCount: 0, taskCount: 0 })).toBeNull();
  });
});

describe('isTaskOverdue', () => {
  it.each([
    { dueDate: '2026-03-10', done: false, isOverdue: true },
    { dueDate: '2026-03-11', done: false, isOverdue: false },
    { dueDate: '2026-03-10', done: true, isOverdue: false },
    { dueDate: null, done: false, isOverdue: false },
  ])(
    'is $isOverdue for dueDate=$dueDate, done=$done',
    ({ isOverdue, ...task }) => {
      expect(isTaskOverdue(task, TODAY)).toBe(isOverdue);
    },
  );
});

describe('isMilestoneOverdue', () => {
  it.each([
    { doneCount: 0, taskCount: 0, isOverdue: true },
    { doneCount: 1, taskCount: 2, isOverdue: true },
    { doneCount: 2, taskCount: 2, isOverdue: false },
  ])(
    'is $isOverdue after the due date with $doneCount of $taskCount tasks done',
    ({ isOverdue, ...progress }) => {
      expect(
        isMilestoneOverdue({ dueDate: '2026-03-10' }, progress, TODAY),
      ).toBe(isOverdue);
    },
  );
});

describe('isOutsideProjectRange', () => {
  const project = { startDate: '2026-03-01', dueDate: '2026-03-31' };

  it.each([
    { startDate: '2026-03-01', dueDate: '2026-03-31', isOutside: false },
    { startDate: '2026-02-28', dueDate: '2026-03-05', isOutside: true },
    { startDate: '2026-04-01', dueDate: null, isOutside: true },
    { startDate: null, dueDate: null, isOutside: false },
  ])('is $isOutside from $startDate to $dueDate', ({ isOutside, ...item }) => {
    expect(isOutsideProjectRange(item, project)).toBe(isOutside);
  });
});
