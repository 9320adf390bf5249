import type { TFunction } from 'i18next';
import type { Plan, Task } from '../../../shared/domain/entities';
import { joinParts } from '../../../shared/domain/joinParts';
import { groupTasksByMilestone } from '../../../shared/domain/planRules';
import { splitLines } from '../../../shared/domain/text';
import type { DateFormatter } from '../../../shared/i18n/dateFormatter';
import { redactOtherAddresses, selectNextSteps } from './nextSteps';
import { STATUS_LABEL_KEYS } from './statusLabels';

const NOTES_INDENT = '    ';

/** "title (first, second)", or the title alone when all `details` are empty. */
function buildLine(title: string, details: readonly (string | null)[]): string {
  const detailText = joinParts(details);
  return detailText === '' ? title : `${title} (${detailText})`;
}

function joinParagraphs(paragraphs: readonly (string | false)[][]): string {
  return paragraphs.map(lines => joinParts(lines, '\n')).join('\n\n');
}

export function buildProjectShareText(
  plan: Plan,
  t: TFunction,
  { formatDate, formatFullRange }: DateFormatter,
): string {
  const { project } = plan;
  const header = [
    project.title,
    joinParts(
      [formatFullRange(project), t(STATUS_LABEL_KEYS[project.status])],
      ' · ',
    ),
    project.responsibleEmails.length > 0 &&
      t('common.responsibleList', {
        addresses: joinParts(project.responsibleEmails),
      }),
  ];
  const sections = groupTasksByMilestone(plan)
    .filter(({ milestone, tasks }) => milestone !== null || tasks.length > 0)
    .map(({ milestone, tasks }) => [
      milestone === null
        ? t('projects.sections.withoutMilestone')
        : buildLine(milestone.title, [
            formatFullRange(milestone),
            ...milestone.responsibleEmails,
          ]),
      ...tasks.map(task =>
        buildLine(`${task.done ? '[x]' : '[ ]'} ${task.title}`, [
          task.dueDate && formatDate(task.dueDate),
          ...task.responsibleEmails,
        ]),
      ),
    ]);
  return joinParagraphs([header, ...sections]);
}

function indentNotes({ notes }: Task): string[] {
  return splitLines(notes)
    .filter(line => line.trim() !== '')
    .map(line => NOTES_INDENT + line);
}

/** The open tasks of `address`, with their dates and notes and no other address. */
export function buildNextStepsText(
  plan: Plan,
  address: string,
  t: TFunction,
  { formatFullRange }: DateFormatter,
): string {
  const header = [
    plan.project.title,
    t('planning.nextSteps.heading', { address }),
  ];
  const sections = selectNextSteps(plan, address).map(
    ({ milestone, tasks }, index) => [
      milestone === null
        ? index > 0 && t('projects.sections.withoutMilestone')
        : buildLine(milestone.title, [formatFullRange(milestone)]),
      ...tasks.flatMap(task => [
        buildLine(`[ ] ${task.title}`, [formatFullRange(task)]),
        ...indentNotes(task),
      ]),
    ],
  );
  return redactOtherAddresses(
    joinParagraphs([header, ...sections]),
    plan,
    address,
  );
}
