import { DEFAULT_LEASE_TEMPLATE } from './default-template.ts';
import { renderLeaseText } from './lease-text.ts';

const source = {
  listing: {
    ownerName: 'Paul Weber',
    addressLine: 'Paul-Lincke-Ufer 12',
    city: { name: 'Berlin' },
    currency: 'EUR',
    fees: [{ label: 'Heating', amount: 9_000, frequency: 'monthly' }],
  },
  application: { renterName: 'Rita Okafor', profileSnapshot: { occupants: 2 } },
  offer: { startDate: '2027-02-01', endDate: '2028-01-31', rent: 140_050, dueDay: 3, deposit: 0, additionalTerms: '' },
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
  expect(renderLeaseText(DEFAULT_LEASE_TEMPLATE, source)).toContain(expectedText);
});

test('a value that looks like a placeholder stays as typed', () => {
  const application = { renterName: '{{rent}} $&' };

  expect(renderLeaseText({ text: '{{renterName}}', locale: 'en' }, { ...source, application })).toBe('{{rent}} $&');
});

test('an unknown placeholder is refused by name', () => {
  expect(() => renderLeaseText({ text: '{{constructor}}', locale: 'en' }, source)).toThrow('{{constructor}}');
});
