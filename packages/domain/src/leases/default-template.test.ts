import { getDefaultTemplate } from './default-template.ts';
import { PLACEHOLDER_PATTERN } from './templates.ts';

const listPlaceholders = (lease, language) => getDefaultTemplate(lease, language).text.match(PLACEHOLDER_PATTERN);

describe.each(['de', 'es'])('the default template in %s', (language) => {
  test.each([
    ['a first lease with a fixed term', { endDate: '2028-01-31', previousLeaseId: null }],
    ['an open-ended renewal', { endDate: null, previousLeaseId: 'previous-lease' }],
  ])('has the English placeholders for %s', (_description, lease) => {
    expect(listPlaceholders(lease, language)).toEqual(listPlaceholders(lease, 'en'));
  });
});
