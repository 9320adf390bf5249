import fc from 'fast-check';
import { fromDayNumber } from '../../src/shared/domain/calendarDate';
import {
  normalizeMultilineText,
  normalizeTitle,
} from '../../src/shared/domain/text';
import { buildSketch } from '../factories';

const FIRST_DAY_NUMBER = 20_500;

const anyText = fc.string({ unit: 'binary', maxLength: 12 });
const date = fc.option(
  fc.nat(60).map(offset => fromDayNumber(FIRST_DAY_NUMBER + offset)),
);
const dates = fc
  .tuple(date, date)
  .map(([first, second]) =>
    first && second && first > second
      ? { startDate: second, dueDate: first }
      : { startDate: first, dueDate: second },
  );

/** Values as they leave a form. Each action uses the ones that it needs. */
export const actionInputArbitrary = fc.record({
  // Each index selects an existing record, modulo their count.
  index: fc.nat(20),
  secondIndex: fc.nat(20),
  isOptionSelected: fc.boolean(),
  title: anyText.map(text => normalizeTitle(text) || 'Title'),
  text: anyText.map(normalizeMultilineText),
  // Few names, so that two databases often have the same one.
  categoryName: fc.constantFrom('Home', 'home', 'Work', 'Ärzte', 'ärzte'),
  sketch: fc.constantFrom(null, buildSketch()),
  addresses: fc.subarray(['ana@example.org', 'tom@example.org']),
  dates,
  dayCount: fc.integer({ min: -90, max: 90 }),
});
