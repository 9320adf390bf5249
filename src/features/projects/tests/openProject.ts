import { pressButton, pressByRole, renderApp } from '../../../../test';
import { groupTasksByMilestone } from '../../../shared/domain/planRules';
import { buildGardenPlan, toRecords } from './fixtures';

/** Launches the app with `plan` and opens its Project detail. */
export async function openProject(plan = buildGardenPlan()) {
  const app = await renderApp({ records: toRecords(plan) });
  await pressByRole('tab', 'Projects');
  await pressButton(new RegExp(`^${plan.project.title},`));

  async function readPlan() {
    const projectId = plan.project.id;
    const storedPlan = await app.repository.projects.findPlan(projectId);
    if (storedPlan === null) {
      throw new Error(`Project not found: projectId=${projectId}`);
    }
    return storedPlan;
  }

  /** Returns the stored task titles of a milestone, or of the section without one. */
  async function readTaskTitles(milestoneTitle?: string) {
    return groupTasksByMilestone(await readPlan())
      .find(section => section.milestone?.title === milestoneTitle)
      ?.tasks.map(task => task.title);
  }

  return { ...app, readPlan, readTaskTitles };
}

export async function pressMenuAction(name: string | RegExp) {
  await pressButton('More actions');
  await pressButton(name);
}
