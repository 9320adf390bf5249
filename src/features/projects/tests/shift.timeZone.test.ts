import { buildProject, buildTask } from '../../../../test/factories';
import { calculateShift, parseShiftAmount } from '../domain/shift';
import { buildGardenPlan, buildPlan } from './fixtures';

function buildPlanWithTask(
  overrides: Omit<Parameters<typeof buildTask>[0], 'projectId'>,
) {
  const project = buildProject();
  const task = buildTask({ projectId: project.id, ...overrides });
  return buildPlan({ project, tasks: [task] });
}

function shiftProject(plan: ReturnType<typeof buildPlan>, dayCount: number) {
  return calculateShift(plan, { milestoneId: null, dayCount });
}

describe('calculateShift', () => {
  it('moves both project dates while no task is done', () => {
    const project = buildProject({
      startDate: '2026-10-20',
      dueDate: '2026-12-28',
    });

    expect(
      shiftProject(buildPlan({ project }), 7).change.after.project,
    ).toMatchObject({ startDate: '2026-10-27', dueDate: '2027-01-04' });
  });

  it('keeps the project start once a task is done', () => {
    expect(
      shiftProject(buildGardenPlan(), 14).change.after.project,
    ).toMatchObject({ startDate: '2026-03-02', dueDate: '2026-04-17' });
  });

  it('stops the project due date at a start date that stays', () => {
    const result = shiftProject(buildGardenPlan(), -70);

    expect(result.change.after.project?.dueDate).toBe('2026-03-02');
    expect(result.isProjectDueClamped).toBe(true);
  });

  it('leaves the empty date of a task empty', () => {
    const plan = buildPlanWithTask({ dueDate: '2028-02-28' });

    expect(shiftProject(plan, 1).change.after.tasks).toMatchObject([
      { startDate: null, dueDate: '2028-02-29' },
    ]);
  });

  it('moves only the chosen milestone and its open tasks', () => {
    const plan = buildGardenPlan();
    const milestoneId = plan.milestones[0].id;

    const { change } = calculateShift(plan, { milestoneId, dayCount: -1 });

    expect(change.after).toMatchObject({
      project: undefined,
      milestones: [{ title: 'Prepare', dueDate: '2026-03-12' }],
      tasks: [{ title: 'Order timber', dueDate: '2026-03-08' }],
    });
  });

  it.each([
    ['2199-12-30', 1, null],
    ['2199-12-31', 1, 'outOfRange'],
    ['1900-01-02', -1, null],
    ['1900-01-01', -1, 'outOfRange'],
  ])('for %s shifted by %i reports %s', (dueDate, dayCount, expected) => {
    const plan = buildPlanWithTask({ dueDate });

    expect(shiftProject(plan, dayCount).problem).toBe(expected);
  });

  it('reports a plan whose only dated task is done', () => {
    const plan = buildPlanWithTask({ dueDate: '2026-03-01', done: true });

    expect(shiftProject(plan, 1).problem).toBe('noDates');
  });
});

describe('parseShiftAmount', () => {
  it('accepts a whole number between spaces', () => {
    expect(parseShiftAmount(' 14 ')).toBe(14);
  });

  it.each(['', '0', '-2', '1.5', '1e2', '1000'])('rejects %j', text => {
    expect(parseShiftAmount(text)).toBeNull();
  });
});
