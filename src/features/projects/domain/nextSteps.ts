import type { Milestone, Plan, Task } from '../../../shared/domain/entities';
import {
  groupTasksByMilestone,
  type PlanSection,
} from '../../../shared/domain/planRules';

export interface ResponsiblePerson {
  address: string;
  openTaskCount: number;
}

const ADDRESS_IN_TEXT_PATTERN =
  /[\p{L}\d][\p{L}\d._%+'-]{0,63}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;

/** A task with no address of its own belongs to the people of its milestone. */
function getAssignees(task: Task, milestone: Milestone | null): string[] {
  return task.responsibleEmails.length > 0
    ? task.responsibleEmails
    : (milestone?.responsibleEmails ?? []);
}

function collectAddresses({ project, milestones, tasks }: Plan): Set<string> {
  return new Set(
    [project, ...milestones, ...tasks].flatMap(item => item.responsibleEmails),
  );
}

/** Returns everyone named in `plan`, those with the most open tasks first. */
export function listResponsiblePeople(plan: Plan): ResponsiblePerson[] {
  const openTaskCounts = new Map<string, number>();
  for (const { milestone, tasks } of groupTasksByMilestone(plan)) {
    for (const openTask of tasks.filter(task => !task.done)) {
      for (const address of getAssignees(openTask, milestone)) {
        openTaskCounts.set(address, (openTaskCounts.get(address) ?? 0) + 1);
      }
    }
  }
  return [...collectAddresses(plan)]
    .map(address => ({
      address,
      openTaskCount: openTaskCounts.get(address) ?? 0,
    }))
    .sort((first, second) => second.openTaskCount - first.openTaskCount);
}

/** Returns the sections in which `address` has open tasks, with only those tasks. */
export function selectNextSteps(plan: Plan, address: string): PlanSection[] {
  return groupTasksByMilestone(plan)
    .map(({ milestone, tasks }) => ({
      milestone,
      tasks: tasks.filter(
        task => !task.done && getAssignees(task, milestone).includes(address),
      ),
    }))
    .filter(section => section.tasks.length > 0);
}

/** Titles and notes can mention the plan's other people, so `text` is searched too. */
export function redactOtherAddresses(
  text: string,
  plan: Plan,
  recipientAddress: string,
): string {
  const otherAddresses = collectAddresses(plan);
  otherAddresses.delete(recipientAddress);
  return text.replace(ADDRESS_IN_TEXT_PATTERN, address =>
    otherAddresses.has(address.toLowerCase()) ? '[…]' : address,
  );
}
