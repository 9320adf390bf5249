import {
  buildMilestone,
  buildProject,
  buildTask,
} from '../../../../test/factories';
import type { Plan } from '../../../shared/domain/entities';

export const ANA = 'ana@example.org';
export const TOM = 'tom@example.org';

/** On 11 March 2026, one of its five tasks is done and "Order timber" is overdue. */
export function buildGardenPlan(): Plan {
  const project = buildProject({
    title: 'Garden planner',
    startDate: '2026-03-02',
    dueDate: '2026-04-03',
    responsibleEmails: [ANA],
  });
  const projectId = project.id;
  const prepare = buildMilestone({
    projectId,
    title: 'Prepare',
    startDate: '2026-03-02',
    dueDate: '2026-03-13',
    responsibleEmails: [ANA],
  });
  const build = buildMilestone({ projectId, title: 'Build beds' });
  const tasks = [
    buildTask({
      projectId,
      milestoneId: prepare.id,
      title: 'Measure the plot',
      startDate: '2026-03-02',
      dueDate: '2026-03-03',
      done: true,
      responsibleEmails: [ANA],
    }),
    buildTask({
      projectId,
      milestoneId: prepare.id,
      title: 'Order timber',
      notes: 'Larch, 12 boards.',
      startDate: '2026-03-05',
      dueDate: '2026-03-09',
      responsibleEmails: [TOM, ANA],
    }),
    buildTask({ projectId, milestoneId: prepare.id, title: 'Clear the lawn' }),
    buildTask({
      projectId,
      milestoneId: build.id,
      title: 'Fill with soil',
      startDate: '2026-03-20',
      dueDate: '2026-03-27',
      responsibleEmails: [TOM],
    }),
    buildTask({ projectId, title: 'Choose a rain barrel' }),
  ];
  return { project, originIdea: null, milestones: [prepare, build], tasks };
}

export function buildPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    project: buildProject(),
    originIdea: null,
    milestones: [],
    tasks: [],
    ...overrides,
  };
}

export function toRecords({ project, originIdea, milestones, tasks }: Plan) {
  const ideas = originIdea ? [originIdea] : [];
  return { ideas, projects: [project], milestones, tasks };
}
