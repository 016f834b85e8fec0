import { getDefaultTemplate } from './default-template.ts';
import { getApplicationFacts } from './lease-facts.ts';
import { renderLeaseText } from './lease-text.ts';

const listing = {
  ownerName: 'Paul Weber',
  addressLine: 'Paul-Lincke-Ufer 12',
  city: { name: 'Berlin' },
  currency: 'EUR',
  fees: [{ label: 'Heating', amount: 9_000, frequency: 'monthly' }],
};
const source = {
  ...getApplicationFacts(listing, { renterName: 'Rita Okafor', profileSnapshot: { occupants: 2 } }),
  startDate: '2027-02-01',
  endDate: '2028-01-31',
  rent: 140_050,
  dueDay: 3,
  deposit: 0,
  additionalTerms: '',
};

test.each([
  'between Paul Weber (the Landlord)',
  'and Rita Okafor (the Renter)',
  'the home at Paul-Lincke-Ufer 12, Berlin',
  'starts on 1 February 2027 and its last day is 31 January 2028',
  'The rent is €1,400.50 a month, due on day 3',
  'with the rent: Heating (€90)',
  'ADDITIONAL TERMS\n—',
])('the default template says %j', (expectedText) => {
  expect(renderLeaseText(getDefaultTemplate(source, 'en'), source)).toContain(expectedText);
});

test('a value that looks like a placeholder stays as typed', () => {
  const renterName = '{{rent}} $&';

  expect(renderLeaseText({ text: '{{renterName}}', locale: 'en' }, { ...source, renterName })).toBe('{{rent}} $&');
});

test('an unknown placeholder is refused by name', () => {
  expect(() => renderLeaseText({ text: '{{constructor}}', locale: 'en' }, source)).toThrow('{{constructor}}');
});

test.each([
  [{ endDate: null }, 'starts on 1 February 2027 and has no end date'],
  [{ previousLeaseId: 'lease-1' }, 'carries over, and is not due a second time'],
])('with %j the default template says %j', (overrides, expectedText) => {
  const terms = { ...source, ...overrides };

  expect(renderLeaseText(getDefaultTemplate(terms, 'en'), terms)).toContain(expectedText);
});

test('additional terms follow a template that has no placeholder for them', () => {
  const text = renderLeaseText({ text: 'Lease', locale: 'en' }, { ...source, additionalTerms: 'No smoking.' });

  expect(text).toBe('Lease\n\nNo smoking.');
});

test('a right-to-left name is isolated from the text around it', () => {
  const text = renderLeaseText({ text: '{{renterName}}, 12', locale: 'en' }, { ...source, renterName: 'דוד' });

  expect(text).toBe('\u2068דוד\u2069, 12');
});

test('filling in stops once the values exceed the limit of 100,000 characters', () => {
  const template = { text: '{{additionalTerms}}'.repeat(100), locale: 'en' };

  const text = renderLeaseText(template, { ...source, additionalTerms: 'x'.repeat(20_000) });

  expect(text.indexOf('{{additionalTerms}}')).toBe(120_000);
});
