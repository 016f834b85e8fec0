import { PDF } from '@libpdf/core';
import { downloadFile, fetchPath } from '@rental/server/testing/factories/documents';
import { createTenancy, recordAmount } from '@rental/server/testing/factories/tenancies';

const offer = { startDate: '2027-01-01', endDate: '2027-02-28', rent: 100_500, dueDay: 1 };

async function createStatementUrls({ currency = 'EUR', note = '' } = {}) {
  const { professional, renter, tenancy, payments } = await createTenancy({ listing: { currency }, offer });
  await recordAmount(professional, payments[0], { amount: 120_001, receivedDate: '2027-01-03', note });
  return renter.api.tenancies.getStatementUrls({ id: tenancy.id });
}

async function downloadCsv(options) {
  return String(await downloadFile((await createStatementUrls(options)).csv));
}

test('the CSV lists charges and entries by date, with a running balance', async () => {
  expect((await downloadCsv({ note: 'Überweisung' })).split('\r\n')).toEqual([
    '\uFEFFDate,Status,Description,Period start,Period end,Note,Charged,Received,Balance,Currency',
    '2027-01-01,Posted,Rent,2027-01-01,2027-01-31,,1005,0,1005,EUR',
    '2027-01-03,Posted,Payment received,,,Überweisung,0,1200.01,-195.01,EUR',
    '2027-02-01,Not yet due,Rent,2027-02-01,2027-02-28,,1005,0,809.99,EUR',
  ]);
});

test.each([
  ['JPY', ',120001,-19501,JPY'],
  ['KWD', ',120.001,-19.501,KWD'],
])('the CSV writes %s in major units', async (currency, expectedCells) => {
  expect(await downloadCsv({ currency })).toContain(expectedCells);
});

test.each(['=1+1', '＝1+1', '@SUM(A1)', '-1+1\n+2'])('the note %j stays text in a spreadsheet', async (note) => {
  expect(await downloadCsv({ note })).toContain(`,"'${note}",`);
});

test('the PDF prints markup in a note as typed', async () => {
  const urls = await createStatementUrls({ note: '#panic() *bold*' });

  const pdf = await PDF.load(new Uint8Array(await downloadFile(urls.pdf)));

  expect(pdf.getPage(0).extractText().text).toContain('#panic() *bold*');
});

test('a statement needs a signed URL', async () => {
  const [unsignedPath] = (await createStatementUrls()).csv.split('?');

  expect(await fetchPath(unsignedPath)).toMatchObject({ status: 403 });
});
