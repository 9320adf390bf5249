import fc from 'fast-check';
import { buildMilestone, buildTask } from '../../../../test/factories';
import {
  buildGanttModel,
  getItemStatus,
  getRowSpan,
  isMarker,
} from '../domain/rows';
import { buildRange, parseSpan, rangeArbitrary } from './fixtures';

const projectId = 'project';
const MARCH = { projectId, startDate: '2026-03-01', dueDate: '2026-03-10' };

function listTitles(rows) {
  return rows.map(row => row.record?.title ?? row.kind);
}

const planArbitrary = fc
  .tuple(
    fc.array(rangeArbitrary, { maxLength: 4 }),
    fc.array(fc.tuple(rangeArbitrary, fc.nat(4))),
  )
  .map(([milestoneRanges, taskInputs]) => {
    const milestones = milestoneRanges.map(range =>
      buildMilestone({ projectId, ...range }),
    );
    const tasks = taskInputs.map(([range, index]) =>
      buildTask({
        projectId,
        milestoneId: milestones[index]?.id ?? null,
        ...range,
      }),
    );
    return { milestones, tasks };
  });

describe('buildGanttModel', () => {
  it('orders each milestone before its tasks, and the unassigned tasks last', () => {
    const prepare = buildMilestone({ ...MARCH, title: 'Prepare' });
    const build = buildMilestone({ ...MARCH, title: 'Build' });
    const tasks = [
      buildTask({ ...MARCH, title: 'Buy seeds' }),
      buildTask({ ...MARCH, title: 'Assemble', milestoneId: build.id }),
      buildTask({ ...MARCH, title: 'Measure', milestoneId: prepare.id }),
    ];

    const { rows } = buildGanttModel({ milestones: [prepare, build], tasks });

    expect(listTitles(rows)).toEqual([
      'Prepare',
      'Measure',
      'Build',
      'Assemble',
      'heading',
      'Buy seeds',
    ]);
  });

  it('omits the heading when no milestone row precedes it', () => {
    const tasks = [buildTask({ ...MARCH, title: 'Buy seeds' })];

    const { rows } = buildGanttModel({ milestones: [], tasks });

    expect(listTitles(rows)).toEqual(['Buy seeds']);
  });

  it('lists an undated milestone without dated tasks only as unscheduled', () => {
    const milestones = [buildMilestone({ projectId, title: 'Prepare' })];

    const model = buildGanttModel({ milestones, tasks: [] });

    expect(model.rows).toEqual([]);
    expect(listTitles(model.unscheduledItems)).toEqual(['Prepare']);
  });

  it('also puts an undated milestone above its dated tasks, without a bar', () => {
    const milestone = buildMilestone({ projectId, title: 'Prepare' });
    const tasks = [buildTask({ ...MARCH, milestoneId: milestone.id })];

    const model = buildGanttModel({ milestones: [milestone], tasks });

    expect(model.rows.map(getRowSpan)).toEqual([
      null,
      parseSpan('2026-03-01', '2026-03-10'),
    ]);
    expect(listTitles(model.unscheduledItems)).toEqual(['Prepare']);
  });

  it('gives every record either one bar or one unscheduled entry', () => {
    fc.assert(
      fc.property(planArbitrary, plan => {
        const { rows, unscheduledItems } = buildGanttModel(plan);

        const items = [...rows.filter(getRowSpan), ...unscheduledItems];

        expect(items.map(item => item.record.id).sort()).toEqual(
          [...plan.milestones, ...plan.tasks].map(record => record.id).sort(),
        );
      }),
    );
  });

  it('sets itemSpan to the extent of all bars', () => {
    fc.assert(
      fc.property(planArbitrary, plan => {
        const { rows, itemSpan } = buildGanttModel(plan);
        const spans = rows.flatMap(row => getRowSpan(row) ?? []);
        fc.pre(spans.length > 0);

        expect(itemSpan).toEqual({
          startDay: Math.min(...spans.map(span => span.startDay)),
          endDay: Math.max(...spans.map(span => span.endDay)),
        });
      }),
    );
  });
});

describe('an item with one date', () => {
  it.each([buildRange('2026-03-05', null), buildRange(null, '2026-03-05')])(
    'is a one-day marker: %j',
    record => {
      expect(isMarker(record)).toBe(true);
      expect(getRowSpan({ kind: 'task', record })).toEqual(
        parseSpan('2026-03-05', '2026-03-05'),
      );
    },
  );
});

describe('getItemStatus', () => {
  it.each([
    ['open', { dueDate: '2026-03-11' }],
    ['overdue', { dueDate: '2026-03-10' }],
    ['done', { dueDate: '2026-03-10', done: true }],
    ['open', { startDate: '2026-03-01' }],
  ])('is %s on 11 March for the task %j', (expectedStatus, fields) => {
    const record = buildTask({ projectId, ...fields });

    expect(getItemStatus({ kind: 'task', record }, '2026-03-11')).toBe(
      expectedStatus,
    );
  });

  it.each([
    ['done', { doneCount: 2, taskCount: 2 }],
    ['overdue', { doneCount: 1, taskCount: 2 }],
    ['overdue', { doneCount: 0, taskCount: 0 }],
  ])('is %s for a past milestone with %j', (expectedStatus, progress) => {
    const item = { kind: 'milestone', record: buildMilestone(MARCH), progress };

    expect(getItemStatus(item, '2026-03-11')).toBe(expectedStatus);
  });
});
