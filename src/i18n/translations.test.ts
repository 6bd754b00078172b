import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { escapeRegExp } from 'es-toolkit/string';
import { LANGUAGES } from '../domain/language';
import { translationLoaders } from './translationLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenTexts(value, `${prefix}${name}.`),
  );
}

const loadTexts = language =>
  new Map(flattenTexts(translationLoaders[language]()));
const listPlaceholders = text => [...new Set(text.match(/{{.*?}}/g))].sort();
const englishTexts = loadTexts('en');

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : key,
  );
  return [...new Set(keys)].sort();
}

/** A singular may omit the count as English does, but Russian's also covers 21. */
function listAcceptedPlaceholders(language, key) {
  const englishKeys = [key.replace(PLURAL_SUFFIX, '_other')];
  if (key.endsWith('_one') && language !== 'ru') {
    englishKeys.push(key);
  }
  return englishKeys.map(englishKey =>
    listPlaceholders(englishTexts.get(englishKey) ?? '').join(),
  );
}

function readSource() {
  const sourceDirectory = path.resolve(__dirname, '..');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .map(fileName => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .join('\n');
}

describe.each(LANGUAGES)('%s', language => {
  test('has exactly the English keys, with each plural form of the language', () => {
    expect([...loadTexts(language).keys()].sort()).toEqual(
      listExpectedKeys(language),
    );
  });

  test('has the placeholders of the English text', () => {
    const mismatches = [...loadTexts(language)].filter(
      ([key, text]) =>
        !listAcceptedPlaceholders(language, key).includes(
          listPlaceholders(text).join(),
        ),
    );

    expect(mismatches).toEqual([]);
  });
});

test('the source uses every key', () => {
  const source = readSource();
  const words = new Set(source.match(/\w+/g));
  const areas = Object.keys(translationLoaders.en()).join('|');
  // `editor.errors.${code}` covers the keys whose variable part is in the source.
  const templatePatterns = source
    .match(new RegExp(`(?<=\`)(${areas})\\.[^\`]+(?=\`)`, 'g'))
    .map(template =>
      template
        .split(/\${.*?}/)
        .map(escapeRegExp)
        .join('(\\w+)'),
    )
    .map(pattern => new RegExp(`^${pattern}$`));
  const isUsed = key =>
    source.includes(`'${key}'`) ||
    source.includes(`'${key.replace(/\.\w+$/, '')}', { returnObjects`) ||
    templatePatterns.some(pattern => words.has(key.match(pattern)?.[1]));

  const keys = [...englishTexts.keys()].map(key =>
    key.replace(PLURAL_SUFFIX, ''),
  );

  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
