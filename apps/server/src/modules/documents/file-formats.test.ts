import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PDF } from '@libpdf/core';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { createDocument, downloadFile, uploadContent } from '@rental/server/testing/factories/documents';
import { createPdf } from '@rental/server/testing/factories/pdfs';
import { getTestServer } from '@rental/server/testing/test-server';

const { sharp } = getTestServer();
let renter;

beforeAll(async () => {
  renter = await createRenter();
});

function createNoise() {
  return sharp({ create: { width: 96, height: 64, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } } });
}

function readHeic() {
  return readFile(join(__dirname, '../../../testing/fixtures/gradient-96x64.heic'));
}

async function createGenericHeif() {
  const content = await readHeic();
  content.write('mif1', 8);
  return content;
}

async function createUpdatedPdf() {
  const pdf = await PDF.load(await createPdf());
  pdf.addPage();
  return pdf.save({ incremental: true });
}

async function getFirstPageSize({ id }) {
  const { pageUrls } = await renter.api.documents.getPages({ id });
  const { width, height } = await sharp(await downloadFile(pageUrls[0])).metadata();
  return [width, height];
}

test.each([
  ['a HEIC', readHeic, [96, 64]],
  ['a HEIC with the generic HEIF brand', createGenericHeif, [96, 64]],
  ['a CMYK JPEG', () => createNoise().toColourspace('cmyk').jpeg().toBuffer(), [96, 64]],
  ['a 16-bit PNG', () => createNoise().toColourspace('rgb16').png().toBuffer(), [96, 64]],
  ['a greyscale PNG', () => createNoise().toColourspace('b-w').png().toBuffer(), [96, 64]],
  ['a PDF with a rotated page', () => createPdf({ rotate: 90 }), [2200, 1556]],
  ['a PDF with trailing bytes', async () => Buffer.concat([await createPdf()], 8192), [1556, 2200]],
  [
    'a PDF that only restricts printing',
    () => createPdf({ protection: { ownerPassword: 'payroll', permissions: { print: false } } }),
    [1556, 2200],
  ],
])('previews %s', async (_description, createContent, expectedSize) => {
  const document = await createDocument(renter, { content: await createContent() });

  expect(await getFirstPageSize(document)).toEqual(expectedSize);
});

test.each([
  [1, 'top left'],
  [2, 'top right'],
  [3, 'bottom right'],
  [4, 'bottom left'],
  [5, 'top left'],
  [6, 'top right'],
  [7, 'bottom right'],
  [8, 'bottom left'],
])('EXIF orientation %i moves the first stored pixel to the %s', async (orientation, expectedCorner) => {
  const blackSquare = sharp({ create: { width: 16, height: 16, channels: 3, background: 'black' } });
  const image = blackSquare.extend({ right: 16, bottom: 16, background: 'white' }).withMetadata({ orientation });
  const { id } = await createDocument(renter, { content: await image.jpeg().toBuffer() });

  const { thumbnailUrl } = await renter.api.documents.getFileUrls({ id });
  const pixels = await sharp(await downloadFile(thumbnailUrl))
    .resize(2, 2)
    .greyscale()
    .raw()
    .toBuffer();

  const corners = ['top left', 'top right', 'bottom left', 'bottom right'];
  expect(corners[pixels.indexOf(Math.min(...pixels))]).toBe(expectedCorner);
});

test('the content decides the type, not the name', async () => {
  const document = await createDocument(renter, { name: 'passport.jpg', content: await readHeic() });

  expect(document.mime).toBe('image/heic');
});

test.each([
  ['JPEG', () => createNoise().jpeg().toBuffer()],
  ['PNG', () => createNoise().png().toBuffer()],
  ['HEIC', readHeic],
  ['PDF', createPdf],
  ['PDF whose first revision is complete', createUpdatedPdf],
])('refuses a truncated %s', async (_format, createContent) => {
  const completeContent = await createContent();
  const content = completeContent.subarray(0, Math.floor(completeContent.length * 0.95));

  await expect(createDocument(renter, { content })).rejects.toMatchObject({ code: 'FILE_DAMAGED' });
});

test('a PDF may have 500 pages', async () => {
  const { id } = await createDocument(renter, { content: await createPdf({ pageCount: 500 }) });

  expect((await renter.api.documents.getPages({ id })).pageUrls).toHaveLength(500);
});

test('a PDF may not have 501 pages', async () => {
  const content = await createPdf({ pageCount: 501 });

  await expect(createDocument(renter, { content })).rejects.toMatchObject({ code: 'PDF_TOO_LONG' });
});

describe('a PDF with an open password', () => {
  let input;

  beforeEach(async () => {
    const protection = { userPassword: '19900412', ownerPassword: 'payroll', permissions: { modify: false } };
    input = { id: await uploadContent(renter, await createPdf({ protection })), category: 'income', name: 'Payslip' };
  });

  test('is refused without the password', async () => {
    await expect(renter.api.documents.confirm(input)).rejects.toMatchObject({ code: 'PDF_PASSWORD_REQUIRED' });
  });

  test('needs no second upload after a wrong password', async () => {
    const wrongAttempt = renter.api.documents.confirm({ ...input, password: 'wrong' });
    await expect(wrongAttempt).rejects.toMatchObject({ code: 'PDF_PASSWORD_INVALID' });

    const document = await renter.api.documents.confirm({ ...input, password: '19900412' });

    expect(await getFirstPageSize(document)).toEqual([1556, 2200]);
  });

  test('can be confirmed again after a lost response', async () => {
    const document = await renter.api.documents.confirm({ ...input, password: '19900412' });

    expect(await renter.api.documents.confirm({ ...input, password: '19900412' })).toEqual(document);
  });
});
