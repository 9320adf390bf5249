import { pressButton, pressByRole } from '../userActions';
import {
  buildCategory,
  buildConvertedIdea,
  buildIdea,
  buildMilestone,
  buildTask,
} from '../factories';

export const category = buildCategory({ name: 'Home' });
export const note = buildIdea({
  title: 'New bathroom',
  body: 'Walk-in shower',
  categoryId: category.id,
});
export const { idea: convertedIdea, project } = buildConvertedIdea(
  { title: 'Garden planner' },
  { startDate: '2026-03-01', dueDate: '2026-04-30' },
);

const projectId = project.id;

export const milestone = buildMilestone({ projectId, title: 'Prepare' });
export const task = buildTask({
  projectId,
  milestoneId: milestone.id,
  title: 'Order timber',
  startDate: '2026-03-11',
  dueDate: '2026-03-15',
});
export const secondTask = buildTask({
  projectId,
  milestoneId: milestone.id,
  title: 'Measure the plot',
});

/** Records of every kind, linked so that each use case has children to update. */
export const SAMPLE_RECORDS = {
  categories: [category],
  ideas: [note, convertedIdea],
  projects: [project],
  milestones: [milestone, buildMilestone({ projectId, title: 'Build' })],
  tasks: [task, secondTask],
};

/** Presses the card or row of `record`, whose name starts with its title. */
export function openRecord(record: { title: string }) {
  return pressButton(new RegExp(`^${record.title}(,|$)`));
}

export async function openProject() {
  await pressByRole('tab', 'Projects');
  await openRecord(project);
}

export async function openProjectAction(title: string) {
  await pressButton('More actions');
  await pressButton(new RegExp(`^${title}`));
}

export function openCategories() {
  return pressButton('Manage categories');
}
