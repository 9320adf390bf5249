import type { TFunction } from 'i18next';
import type { Category, Idea } from '../../../shared/domain/entities';
import { joinParts } from '../../../shared/domain/joinParts';

function buildNoteParagraphs({ body, responsibleEmails }: Idea, t: TFunction) {
  const addresses = responsibleEmails.join(', ');
  return [body.trim(), addresses && t('common.responsibleList', { addresses })];
}

/** Returns plain text in the language of `t`, without the parts that are empty. */
export function buildIdeaShareText(
  idea: Idea,
  category: Category | undefined,
  t: TFunction,
): string {
  const heading = joinParts(
    [
      idea.title,
      category && t('ideas.share.category', { name: category.name }),
    ],
    '\n',
  );
  const paragraphs =
    idea.kind === 'note'
      ? buildNoteParagraphs(idea, t)
      : [t('ideas.share.sketchNotice')];
  return joinParts([heading, ...paragraphs], '\n\n');
}
