import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CATALOGUES } from '../createI18n';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../..');
const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;
const PLACEHOLDER_PATTERN = /\{\{(\w+)(, number)?\}\}/g;
const PLURAL_CATEGORIES = {
  en: ['one', 'other'],
  de: ['one', 'other'],
  fr: ['one', 'many', 'other'],
  es: ['one', 'many', 'other'],
};

function flattenCatalogue(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : flattenCatalogue(value, `${prefix}${name}.`),
  );
}

function removePluralSuffix(key) {
  return key.replace(PLURAL_SUFFIX_PATTERN, '');
}

/** A plural form may spell its count out, so `count` is excluded. */
function listPlaceholderNames(text) {
  const names = [...text.matchAll(PLACEHOLDER_PATTERN)].map(match => match[1]);
  return [...new Set(names)].filter(name => name !== 'count').sort();
}

/** Returns each string literal in src/ that has the form of a translation key. */
function listKeysInSource() {
  const sectionNames = Object.keys(CATALOGUES.en).join('|');
  const keyPattern = new RegExp(`['"]((?:${sectionNames})\\.[\\w.]+)['"]`, 'g');
  const keys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(file => /\.tsx?$/.test(file) && !/tests|catalogues/.test(file))
    .map(file => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .flatMap(source => [...source.matchAll(keyPattern)].map(match => match[1]));
  return new Set(keys);
}

const englishEntries = flattenCatalogue(CATALOGUES.en);
const englishTextByKey = new Map(
  englishEntries.map(({ key, text }) => [removePluralSuffix(key), text]),
);

describe('the English catalogue', () => {
  const sourceKeys = listKeysInSource();

  it('has no key that the source does not use', () => {
    expect(
      [...englishTextByKey.keys()].filter(key => !sourceKeys.has(key)),
    ).toEqual([]);
  });

  it('has every key that the source uses', () => {
    expect([...sourceKeys].filter(key => !englishTextByKey.has(key))).toEqual(
      [],
    );
  });
});

describe.each(Object.keys(CATALOGUES))('the %s catalogue', language => {
  const entries = flattenCatalogue(CATALOGUES[language]);

  it('has the English keys, with the plural forms of its language', () => {
    const expectedKeys = englishEntries.flatMap(({ key }) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? PLURAL_CATEGORIES[language].map(
            category => `${removePluralSuffix(key)}_${category}`,
          )
        : [key],
    );

    expect(entries.map(({ key }) => key).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  it('has the placeholders of the English text in every entry', () => {
    const mismatchedEntries = entries.filter(({ key, text }) => {
      const englishText = englishTextByKey.get(removePluralSuffix(key)) ?? '';
      return (
        listPlaceholderNames(text).join() !==
        listPlaceholderNames(englishText).join()
      );
    });

    expect(mismatchedEntries).toEqual([]);
  });

  it('has no brace outside a well-formed placeholder', () => {
    const malformedEntries = entries.filter(({ text }) =>
      /[{}]/.test(text.replace(PLACEHOLDER_PATTERN, '')),
    );

    expect(malformedEntries).toEqual([]);
  });

  it('has no blank text', () => {
    expect(entries.filter(({ text }) => text.trim() === '')).toEqual([]);
  });
});
