import { isTaskTitleTooLong, parseTaskTitles } from '../domain/taskLines';

describe('parseTaskTitles', () => {
  it.each([
    '- Buy paint',
    '-Buy paint',
    '* Buy paint',
    '•\tBuy paint',
    '\uF0B7\tBuy paint',
    '    – Buy paint  ',
    '1. Buy paint',
    '12) Buy paint',
    '(3) Buy paint',
    '1.2. Buy paint',
    'b) Buy paint',
    'o\tBuy paint',
    '§\tBuy paint',
    'a.\tBuy paint',
    'iv.\tBuy paint',
    '•\u2060  \u2060Buy paint',
    '1.\u2060 \u2060Buy paint',
    '▪️ Buy paint',
    '👉 Buy paint',
    '1️⃣ Buy paint',
    '[ ] Buy paint',
    '- [x] Buy paint',
    '1. [ ] Buy paint',
    '☐ Buy paint',
    '✔️ Buy paint',
  ])('removes the list marker of %j', line => {
    expect(parseTaskTitles(`${line}\nSand`)).toEqual(['Buy paint', 'Sand']);
  });

  it.each([
    '3.5 m of cable',
    '2 coats of paint',
    '-5 °C: cover the beds',
    '+49 30 123456 call back',
    '10.30 meet the roofer',
    '2026. A new year',
    '*Urgent* call',
    '[Kitchen] tiles',
    'o llamar a Ana',
    '§ 5 der Satzung lesen',
    'z. B. Fliesen',
    '👩‍🔧 Call the plumber',
  ])('keeps %j as it is', line => {
    expect(parseTaskTitles(`${line}\nSand`)).toEqual([line, 'Sand']);
  });

  it('keeps the ordinal number of a single line', () => {
    expect(parseTaskTitles('1. Stock streichen\n')).toEqual([
      '1. Stock streichen',
    ]);
  });

  it('splits at every kind of line break', () => {
    expect(parseTaskTitles('A\r\nB\rC\u2028D')).toEqual(['A', 'B', 'C', 'D']);
  });

  it('skips lines that are blank or only a marker', () => {
    expect(parseTaskTitles('A\n\n  \n-\n---\n2.\n[ ]\nB')).toEqual(['A', 'B']);
  });
});

describe('isTaskTitleTooLong', () => {
  it('accepts 200 code points', () => {
    expect(isTaskTitleTooLong('🌱'.repeat(200))).toBe(false);
  });

  it('rejects 201 code points', () => {
    expect(isTaskTitleTooLong('a'.repeat(201))).toBe(true);
  });
});
