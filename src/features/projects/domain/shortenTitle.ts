import { buildExcerpt, countCodePoints } from '../../../shared/domain/text';

const MAX_QUOTED_TITLE_LENGTH = 50;

/** Keeps a toast or a question short when it quotes `title`. */
export function shortenTitle(title: string): string {
  return countCodePoints(title) > MAX_QUOTED_TITLE_LENGTH
    ? `${buildExcerpt(title, MAX_QUOTED_TITLE_LENGTH).trimEnd()}…`
    : title;
}
