import { selectLanguage } from './languages';
import * as ca from './locales/ca';
import * as en from './locales/en';
import * as es from './locales/es';

function listMessages(node, path = []) {
  return typeof node === 'string'
    ? [{ key: path.join('.'), text: node }]
    : Object.entries(node).flatMap(([name, child]) => listMessages(child, [...path, name]));
}

function getPlaceholdersByKey(catalogues) {
  return Object.fromEntries(
    listMessages(catalogues).map(({ key, text }) => [key, new Set(text.match(/{{.+?}}|<\w+>/g))]),
  );
}

function findMatchingMessages(catalogues, pattern) {
  return listMessages(catalogues).filter(({ text }) => pattern.test(text));
}

test.each(Object.entries({ es, ca }))(
  '%s has the keys and placeholders of en',
  (_language, catalogues) => {
    expect(getPlaceholdersByKey(catalogues)).toEqual(getPlaceholdersByKey(en));
  },
);

describe.each(Object.entries({ es, ca, en }))('%s', (_language, catalogues) => {
  const messages = listMessages(catalogues);
  const listPluralKeys = suffix =>
    messages
      .filter(({ key }) => key.endsWith(suffix))
      .map(({ key }) => key.slice(0, -suffix.length))
      .sort();

  test('has no empty text', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test('has both forms of every plural', () => {
    expect(listPluralKeys('_one')).toEqual(listPluralKeys('_other'));
  });

  test('cannot wrap between a number and its unit', () => {
    expect(findMatchingMessages(catalogues, /(\d|\}\}) (%|km|m|h|min|s|MB|XP)(?!\p{L})/u)).toEqual(
      [],
    );
  });
});

// The spelling of these words depends on the value: "de 12 km" but "d'11 km".
test('no Catalan value follows an elidable word', () => {
  expect(findMatchingMessages(ca, /(?<!\p{L})((de|el|la|al|del|pel) |[dl]')«?\{\{/iu)).toEqual([]);
});

// The article of a time depends on the hour: "a las 2:00" but "a la 1:00".
test('only a count follows a feminine plural article', () => {
  expect(findMatchingMessages({ es, ca }, /(?<!\p{L})(las|les) \{\{(?!count\})/iu)).toEqual([]);
});

test.each([
  [['ca-AD', 'es-ES'], 'ca'],
  [['eu-ES', 'es-ES', 'en-GB'], 'es'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('the phone languages %j select %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags)).toBe(expected);
});
