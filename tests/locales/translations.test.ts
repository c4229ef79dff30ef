import { translations } from '@/locales';

function flattenMessages(group, prefix = '') {
  return Object.entries(group).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{[^}]+\}\}/g))].sort();
}

const english = new Map(flattenMessages(translations.en));

describe.each(['th', 'zh'])('the %s translations', (language) => {
  const messages = new Map(flattenMessages(translations[language]));

  test('have the same keys as English', () => {
    expect([...messages.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('have the same placeholders as English', () => {
    // English may write its singular without the count, so a plural is compared with the `_other` form.
    const getExpectedPlaceholders = (key) => listPlaceholders(english.get(key.replace(/_one$/, '_other')));
    const mismatches = [...messages].filter(
      ([key, text]) => String(listPlaceholders(text)) !== String(getExpectedPlaceholders(key)),
    );

    expect(mismatches).toEqual([]);
  });

  test('give both plural forms the same text', () => {
    const mismatches = [...messages].filter(
      ([key, text]) => key.endsWith('_one') && text !== messages.get(key.replace(/_one$/, '_other')),
    );

    expect(mismatches).toEqual([]);
  });

  test('leave no English sentence untranslated', () => {
    const copies = [...messages].filter(
      ([key, text]) => text === english.get(key) && /\b[a-z]{3,} [a-z]{3,}\b/.test(text),
    );

    expect(copies).toEqual([]);
  });
});
