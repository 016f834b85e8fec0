import { LANGUAGES } from '@rental/domain/accounts';
import { createDateFormat } from './date-format';
import { resources } from './translations';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

const getTexts = (language) => new Map(flattenTexts(resources[language].translation));
const listPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();

test.each(['de', 'es'])('every text in %s has the placeholders of the English one', (language) => {
  const englishTexts = getTexts('en');

  for (const [key, text] of getTexts(language)) {
    const englishText = englishTexts.get(key.replace(/_many$/, '_other'));
    expect({ [key]: listPlaceholders(text) }).toEqual({ [key]: listPlaceholders(englishText) });
  }
});

test.each(LANGUAGES)('every counted text in %s has each plural form of that language', (language) => {
  const keys = [...getTexts(language).keys()];
  const expectedKeys = keys
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => {
      const rules = new Intl.PluralRules(language, { type: key.includes('_ordinal_') ? 'ordinal' : 'cardinal' });
      return rules.resolvedOptions().pluralCategories.map((form) => key.replace(/other$/, form));
    });

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test.each([
  ['de', 'en-US', /^8\. Januar.* 3:30\sPM$/],
  ['de', 'en-AT', /^8\. Jänner.* 15:30$/],
  ['en', 'de-DE', /^8 January.* 15:30$/],
  ['es', 'zh-Hans-CN', /^8 de enero.* 15:30$/],
])('a date in %s on a phone set to %s reads %s', (language, deviceLanguageTag, expectedPattern) => {
  const options = { day: 'numeric', month: 'long', hour: 'numeric', minute: '2-digit', timeZone: 'UTC' };
  const format = createDateFormat(language, deviceLanguageTag, options);

  expect(format.format(new Date('2027-01-08T15:30Z'))).toMatch(expectedPattern);
});
