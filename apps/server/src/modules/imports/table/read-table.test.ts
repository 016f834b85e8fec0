import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createImage } from '@rental/server/testing/factories/documents';
import { previewTable, uploadTable } from '@rental/server/testing/factories/imports';
import { zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';

const ROWS = [
  ['Adresse', 'Kaltmiete', 'Wohnfläche'],
  ['Müllerstraße 5', '1.100 €', '68'],
  ['Schönhauser Allee 7', '950 €', '54'],
];

let owner;

beforeAll(async () => {
  owner = await createUnverifiedProfessional();
});

const joinRows = (delimiter, newline = '\r\n') => ROWS.map((cells) => cells.join(delimiter)).join(newline);
const inspectTable = async (content, hasHeader) =>
  owner.api.imports.inspect({ id: await uploadTable(owner, content), hasHeader });

async function createWorkbook(rows) {
  const blob = await writeExcelFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

test.each([
  ['commas', Buffer.from(joinRows(','))],
  ['semicolons', Buffer.from(joinRows(';'))],
  ['tabs', Buffer.from(joinRows('\t'))],
  ['vertical bars', Buffer.from(joinRows('|'))],
  ['carriage returns', Buffer.from(joinRows(',', '\r'))],
  ['a byte order mark', Buffer.from(`\uFEFF${joinRows(',')}`)],
  ['UTF-16', Buffer.from(`\uFEFF${joinRows('\t')}`, 'utf16le')],
  ['Windows-1252', Buffer.from(joinRows(';').replaceAll('€', '\x80'), 'latin1')],
  ['a title row', Buffer.from(`Wohnungen, Stand Januar\n\n${joinRows(';')}`)],
  ['a repeated header', Buffer.from(`${joinRows(';')}\n${ROWS[0].join(';')}`)],
  ['no header', ROWS.slice(1).map((cells) => cells.join(';'))],
])('reads the same listings from a file with %s', async (_description, content) => {
  expect(await previewTable(owner, content)).toMatchObject({
    problems: [],
    samples: [
      { addressLine: 'Müllerstraße 5', rent: 110_000, sizeM2: 68 },
      { addressLine: 'Schönhauser Allee 7', rent: 95_000, sizeM2: 54 },
    ],
  });
});

test('reads the typed cells of a workbook without a question', async () => {
  const workbook = await createWorkbook([
    ['Address', 'Rent', 'Size', 'Available', 'Furnished'],
    ['Weserstraße 5', 1100.5, 68.125, new Date('2027-03-04'), true],
  ]);

  const { samples } = await previewTable(owner, workbook);

  expect(samples).toMatchObject([{ rent: 110_050, sizeM2: 68.125, availableFrom: '2027-03-04', furnished: true }]);
});

test.each([
  'Street Address;Rent (pcm);Bedrooms;sq_feet',
  'Straße;Kaltmiete in €;Schlafzimmer;Wohnfläche in m²',
  'DIRECCION;Precio al mes;Dormitorios;Superficie',
  'Adresse;Loyer mensuel;Nombre de chambres;Surface',
])('suggests a mapping for the header %s', async (header) => {
  const { mapping } = await inspectTable([header, 'Weserstraße 5;900;2;68']);

  expect(mapping).toEqual(['addressLine', 'rent', 'beds', 'size']);
});

test('suggests a mapping from the values of a file without a header', async () => {
  const { mapping } = await inspectTable(['1200.0|80.5|2.5|Weserstraße 5, Neukölln|52.48871|2027-03-01']);

  expect(mapping).toEqual(['rent', 'size', 'rooms', 'addressLine', null, 'availableFrom']);
});

test.each([
  ['2027/03/25', 'availableFrom'],
  ['25 Mar 2027', 'availableFrom'],
  ['March 25, 2027', 'availableFrom'],
  ['1\u00A0250,50', 'rent'],
  ['2.0', 'beds'],
])('takes an unnamed column that holds %s for %s', async (text, field) => {
  const { mapping } = await inspectTable([`Weserstraße 5;${text};68`]);

  expect(mapping).toEqual(['addressLine', field, 'size']);
});

test('keeps the delimiter of a file whose addresses have commas when one row is short', async () => {
  const lines = [...Array(4).fill('900|Weserstraße 5, Berlin|68'), '900|Weserstraße 5, Berlin'];

  expect((await inspectTable(lines)).mapping).toEqual(['rent', 'addressLine', 'size']);
});

test('keeps the delimiter of a header when every row has a semicolon', async () => {
  const lines = ['address,rent,amenities', ...Array(9).fill('Weserstraße 5,900,balcony;garden')];

  expect((await inspectTable(lines)).mapping).toEqual(['addressLine', 'rent', 'amenities']);
});

test('suggests the units that the header names', async () => {
  const summary = await inspectTable(['address,rent_per_week,Size (sq ft)', '1 High Street,300,700']);

  expect(summary).toMatchObject({ rentPeriod: 'week', areaUnit: 'squareFeet' });
});

test('keeps a narrow first row of a file without a header', async () => {
  const { rowCount } = await inspectTable([
    'Weserstraße 4,900,,,',
    ...Array(3).fill('Weserstraße 5,900,68,2,2027-03-01'),
  ]);

  expect(rowCount).toBe(4);
});

test('treats the first row as data when hasHeader is false', async () => {
  const { rowCount } = await inspectTable(['Rose Cottage,POA', 'The Old Mill,900'], false);

  expect(rowCount).toBe(2);
});

test.each([
  ['"Weserstraße 6,900', 'unclosed_quote'],
  ['Weserstraße 6,1,200', 'extra_cells'],
])('skips only the malformed row %s', async (line, cause) => {
  const preview = await previewTable(owner, ['address,rent', 'Weserstraße 5,900', '', line, '"Weserstraße 7",900']);

  expect(preview).toMatchObject({ createCount: 2, problems: [{ cause, rowNumbers: [4] }] });
});

test.each([
  ['Weserstraße 6,1,200,68', 'extra_cells'],
  ['Weserstraße 6,1,200,', 'extra_cells'],
  ['Weserstraße 6,68', 'missing_cells'],
])('skips the misaligned row %s of a file without a header', async (line, cause) => {
  const preview = await previewTable(owner, ['Weserstraße 5,900,68', line, 'Weserstraße 7,900,']);

  expect(preview).toMatchObject({ createCount: 2, problems: [{ cause, rowNumbers: [2] }] });
});

test('skips the longer of two rows of a file without a header', async () => {
  const preview = await previewTable(owner, ['Weserstraße 5,1,200,68', 'Weserstraße 6,900,68']);

  expect(preview).toMatchObject({ samples: [{ rent: 90_000 }], problems: [{ cause: 'extra_cells', rowNumbers: [1] }] });
});

test('skips a row whose unquoted delimiter moves a value into its empty last cell', async () => {
  const preview = await previewTable(owner, ['address,rent,size', 'Weserstraße 5,900,68', 'Weserstraße 6,1,200,']);

  expect(preview).toMatchObject({ createCount: 1, problems: [{ cause: 'extra_cells', rowNumbers: [3] }] });
});

test('accepts a delimiter at the end of every row but the header', async () => {
  const preview = await previewTable(owner, ['address,rent', 'Weserstraße 5,900,', 'Weserstraße 6,950,']);

  expect(preview).toMatchObject({ createCount: 2, problems: [] });
});

test('accepts 20,000 rows', async () => {
  const { rowCount } = await inspectTable(['address,rent', ...Array(20_000).fill('A,1')]);

  expect(rowCount).toBe(20_000);
});

test.each([
  ['20,001 rows', 'IMPORT_TOO_MANY_ROWS', () => ['address,rent', ...Array(20_001).fill('A,1')]],
  ['201 columns', 'IMPORT_TOO_MANY_COLUMNS', () => [Array(201).fill('1').join()]],
  ['a header alone', 'IMPORT_EMPTY', () => ['address,rent']],
  ['a photo', 'IMPORT_UNREADABLE', () => createImage()],
  ['a truncated workbook', 'IMPORT_UNREADABLE', async () => (await createWorkbook(ROWS)).subarray(0, 1000)],
  [
    '101 MB unpacked',
    'IMPORT_TOO_LARGE',
    () => zipSync({ 'xl/a.xml': new Uint8Array(101 * 1024 * 1024) }, { level: 1 }),
  ],
  [
    'a distant cell',
    'IMPORT_TOO_MANY_COLUMNS',
    () => zipSync({ 'xl/a.xml': Buffer.from('<sheetData><c r="XFD9"><v>1</v></c>') }),
  ],
])('refuses %s with %s', async (_description, code, createContent) => {
  await expect(inspectTable(await createContent())).rejects.toMatchObject({ code });
});
