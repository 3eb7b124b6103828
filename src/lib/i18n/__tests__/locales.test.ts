import { listLocaleEntries, type LocaleEntry } from '@test/support/localeEntries';

import { i18n } from '../i18n';
import { en } from '../locales/en';
import { fr } from '../locales/fr';

/** Date patterns are date-fns syntax, not prose. */
const isProse = ({ key }: LocaleEntry) => !key.startsWith('datePatterns.');
const frenchEntries = listLocaleEntries(fr).filter(isProse);
const englishEntries = listLocaleEntries(en).filter(isProse);

function indexPlaceholders(entries: LocaleEntry[]) {
  return Object.fromEntries(
    entries.map(({ namespace, key, text }) => {
      // A singular may spell out its count in one language only.
      const placeholders = text.match(key.endsWith('_one') ? /{{(?!count}})\w+}}/g : /{{\w+}}/g);
      return [`${namespace}:${key}`, new Set(placeholders)];
    }),
  );
}

describe('French typography', () => {
  it.each([
    ['a straight apostrophe or quotation mark', /['"]/],
    ['English quotation marks', /[“”]/],
    ['three dots in place of an ellipsis', /\.\.\./],
    ['no no-break space before : ; ? ! % »', /[^\u00A0][:;?!%»]/],
    ['no no-break space after «', /«[^\u00A0]/],
    ['a breakable space before a unit', /(\d|\}\}) (km|m|h|min|s|[KMG]o)(?![\p{L}’])/u],
    ['a breakable space inside a number', /\d \d{3}/],
    ['a doubled, leading or trailing space', / {2}|^ | $/],
    ['the familiar form of address', /(?<!\p{L})(tu|toi|ton|ta|tes)(?!\p{L})/iu],
  ])('has no text with %s', (_description, pattern) => {
    expect(frenchEntries.filter(({ text }) => pattern.test(text))).toEqual([]);
  });
});

describe('locales', () => {
  it('have the same keys and placeholders', () => {
    expect(indexPlaceholders(englishEntries)).toEqual(indexPlaceholders(frenchEntries));
  });

  it('have no empty text', () => {
    expect([...frenchEntries, ...englishEntries].filter(({ text }) => text === '')).toEqual([]);
  });

  it('default to French', () => {
    expect(i18n.t('actions.cancel')).toBe('Annuler');
  });

  it.each([
    ['fr', 0, 'Sortie'],
    ['fr', 1, 'Sortie'],
    ['fr', 2, 'Sorties'],
    ['en', 0, 'Activities'],
    ['en', 1, 'Activity'],
  ])('select the %s plural form of %d', (lng, count, expectedText) => {
    expect(i18n.t('profile:totals.activities', { lng, count })).toBe(expectedText);
  });
});
