import {
  buildExcerpt,
  countCodePoints,
  normalizeCategoryName,
  normalizeMultilineText,
  normalizeSearchText,
  normalizeTitle,
} from '../text';

describe('countCodePoints', () => {
  it('counts an emoji outside the basic plane once', () => {
    expect(countCodePoints('a🌱')).toBe(2);
  });
});

describe('normalizeTitle', () => {
  it('trims the title', () => {
    expect(normalizeTitle('  Call roofer \n')).toBe('Call roofer');
  });

  it('turns each line break into one space', () => {
    expect(normalizeTitle('Call\r\nthe\nroofer')).toBe('Call the roofer');
  });
});

describe('normalizeMultilineText', () => {
  it('removes NUL', () => {
    expect(normalizeMultilineText('a\0b')).toBe('ab');
  });
});

describe('normalizeCategoryName', () => {
  it('composes, trims and lower-cases', () => {
    expect(normalizeCategoryName(' A\u0308rzte ')).toBe('ärzte');
  });
});

describe('normalizeSearchText', () => {
  it.each([
    ['Küche', 'kuche'],
    ['Straße', 'strasse'],
    ['STRAẞE', 'strasse'],
    ['Œuvre', 'oeuvre'],
    ['l’été', "l'ete"],
  ])('folds %s to %s', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('buildExcerpt', () => {
  it('joins lines', () => {
    expect(buildExcerpt('\nThree beds\n\nHerbs', 50)).toBe('Three beds Herbs');
  });

  it('does not split a surrogate pair', () => {
    expect(buildExcerpt('a🌱🌱🌱', 2)).toBe('a🌱');
  });
});
