import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { previewTable } from '@rental/server/testing/factories/imports';
import { cityIds } from '@rental/server/testing/factories/listings';

let owner;

beforeEach(async () => {
  owner = await createUnverifiedProfessional();
});

/** Previews a table with one row for each of `texts`, in the column called `name`. */
function previewColumn(name, texts, options) {
  return previewTable(
    owner,
    [`${name}\taddress\trent`, ...texts.map((text) => `${text}\tWeserstraße 5, Neukölln\t900`)],
    options,
  );
}

test.each([
  ['1.100 €', 'EUR', 110_000],
  ['1.255,50', 'EUR', 125_550],
  ['1.2505E+03', 'EUR', 125_050],
  ['1.100,-', 'EUR', 110_000],
  ['1 400 €/mois', 'EUR', 140_000],
  ['£1,700 pcm', 'GBP', 170_000],
  ['£300pw', 'GBP', 130_000],
  ['AED 90,000 per year', 'AED', 750_000],
  ['1,20,000', 'INR', 12_000_000],
])('reads the rent %s in %s as %i a month', async (text, currency, rent) => {
  const { samples } = await previewColumn('price', [text], { defaults: { currency } });

  expect(samples).toMatchObject([{ rent, currency }]);
});

test.each([
  ['beds', 'Studio', { beds: 0, title: 'Studio at Weserstraße 5' }],
  ['beds', '3 Beds', { beds: 3, title: '3-bedroom home at Weserstraße 5' }],
  ['rooms', '2,5', { beds: 2 }],
  ['size', '1000 sq ft', { sizeM2: 92.90304 }],
  ['size', 'null', { sizeM2: null }],
  ['available', 'Immediate', { availableFrom: '2027-01-08' }],
  ['available', '1. März 2027', { availableFrom: '2027-03-01' }],
  ['available', 'March 1st, 2027', { availableFrom: '2027-03-01' }],
  ['available', '2027-03-01T00:00:00', { availableFrom: '2027-03-01' }],
  ['available', '46450', { availableFrom: '2027-03-04' }],
  ['city', 'muenchen', { cityId: cityIds.munich }],
  ['pets', 'Sí', { petsAllowed: true }],
  ['amenities', 'Balkon; WiFi', { amenities: ['balcony', 'internet'] }],
  ['Nebenkosten', '180', { fees: [{ label: 'Service charges', amount: 18_000, frequency: 'monthly' }] }],
])('reads the %s cell %s', async (name, text, expected) => {
  const { samples } = await previewColumn(name, [text]);

  expect(samples).toMatchObject([expected]);
});

test.each([
  ['price', 'POA', 'invalid'],
  ['price', '-900', 'invalid'],
  ['price', '', 'missing'],
  ['price', '0', 'out_of_range'],
  ['price', '900.1234', 'too_many_decimals'],
  ['price', '£900', 'other_currency'],
  ['title', 'a'.repeat(121), 'too_long'],
  ['beds', '21', 'out_of_range'],
])('skips the %s cell "%s" as %s', async (name, text, cause) => {
  const { problems } = await previewColumn(name, [text]);

  expect(problems).toMatchObject([{ cause, rowNumbers: [2] }]);
});

describe.each([
  ['available', '03/04/2027', 'dateOrder', 'dayFirst', { availableFrom: '2027-04-03' }],
  ['available', '3/4/27', 'dateOrder', 'monthFirst', { availableFrom: '2027-03-04' }],
  ['available', '02-Jan', 'year', 'upcoming', { availableFrom: '2028-01-02' }],
  ['available', '2027-02-30', 'value', '2027-03-01', { availableFrom: '2027-03-01' }],
  ['price', '1.100', 'separator', 'group', { rent: 110_000 }],
  ['size', '68,500', 'separator', 'decimal', { sizeM2: 68.5 }],
  ['furnished', 'Semi-Furnished', 'value', 'yes', { furnished: true }],
  ['pets', '', 'value', 'yes', { petsAllowed: true }],
  ['city', 'Mnuchen', 'city', String(cityIds.munich), { cityId: cityIds.munich }],
])('the %s cell "%s"', (name, text, kind, answer, expected) => {
  test(`raises one ${kind} question for all its rows`, async () => {
    expect(await previewColumn(name, [text, text])).toMatchObject({
      createCount: 0,
      questions: [{ kind, rowCount: 2 }],
    });
  });

  test(`follows the answer ${answer}`, async () => {
    const { questions } = await previewColumn(name, [text]);

    const { samples } = await previewColumn(name, [text], { answers: { [questions[0].id]: answer } });

    expect(samples).toMatchObject([expected]);
  });
});

test.each([
  ['available', ['03/04/2027', '03/25/2027'], { availableFrom: '2027-03-04' }],
  ['price', ['1.100', '950,50'], { rent: 110_000 }],
])('lets another %s cell settle an ambiguous one', async (name, texts, expected) => {
  const { samples } = await previewColumn(name, texts);

  expect(samples[0]).toMatchObject(expected);
});

test('asks for the date order when other cells contradict each other', async () => {
  const { questions } = await previewColumn('available', ['03/04/2027', '03/25/2027', '25/03/2027']);

  expect(questions).toMatchObject([{ kind: 'dateOrder', rowCount: 1 }]);
});

test('asks about a price with three decimals in a column of decimal points', async () => {
  const { questions } = await previewColumn('price', ['833.333 €', '950.50 €']);

  expect(questions).toMatchObject([{ kind: 'separator', text: '833.333' }]);
});

test('asks all questions of a row at once', async () => {
  const { questions } = await previewTable(owner, [
    'address,rent,furnished,available,city',
    'Weserstraße 5,900,Partly,03/04/2027,Mnuchen',
  ]);

  expect(questions.map(({ kind }) => kind)).toEqual(['value', 'dateOrder', 'city']);
});

test('asks nothing about a row whose rent cannot be read', async () => {
  const { questions } = await previewTable(owner, ['address,rent,furnished', 'Weserstraße 5,POA,Partly']);

  expect(questions).toEqual([]);
});

test('offers the cities that share a name', async () => {
  const { questions } = await previewColumn('city', ['springfield'], { defaults: { country: 'US' } });

  expect(questions[0].cities.map(({ region }) => region)).toEqual(expect.arrayContaining(['Illinois', 'Missouri']));
});

test('chooses among cities of one name by region', async () => {
  const { samples } = await previewTable(owner, [
    'address,rent,city,state,country',
    '1 Elm Street,900,Springfield,Illinois,USA',
  ]);

  expect(samples[0].city).toMatchObject({ name: 'Springfield', region: 'Illinois' });
});

test('asks nothing about a city while its country is unknown', async () => {
  const { questions } = await previewTable(owner, ['address,rent,city,country', 'Weserstraße 5,900,Mnuchen,Atlantis']);

  expect(questions).toMatchObject([{ field: 'country' }]);
});
