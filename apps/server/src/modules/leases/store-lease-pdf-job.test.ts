import { createHash } from 'node:crypto';
import { createLeaseScenario, createTemplate, signLease } from '@rental/server/testing/factories/leases';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { downloadDocument, readPdfText } from '@rental/server/testing/read-pdf';
import { getTestServer } from '@rental/server/testing/test-server';

async function pullLeaseDocuments(user) {
  await getTestServer().runQueuedJobs();
  return (await pullRecords(user, 'documents')).filter(({ category }) => category === 'lease');
}

async function signWithTypedName(name) {
  const { renter, professional, lease } = await createLeaseScenario();
  await signLease(renter, lease, { name, path: null });
  await signLease(professional, lease);
  return renter;
}

describe('the PDF of a fully signed lease', () => {
  let renter, professional, lease, document;

  beforeAll(async () => {
    ({ renter, professional, lease } = await createTenancy());
    [document] = await pullLeaseDocuments(renter);
  });

  test('is the same file in both Vaults', async () => {
    const [ownerDocument] = await pullLeaseDocuments(professional);

    expect(await downloadDocument(professional, ownerDocument.id)).toEqual(await downloadDocument(renter, document.id));
  });

  test.each([
    ['the text', () => 'RESIDENTIAL LEASE'],
    ["the text's hash", () => lease.textHash],
    ["the renter's email address", () => renter.email],
    ["the owner's email address", () => professional.email],
    ['the sign-in method', () => 'One-time code'],
    ['the IP address', () => '127.0.0.1'],
    ['the time zone', () => 'GMT+01:00 (Europe/Berlin)'],
  ])('holds %s', async (_, getExpectedText) => {
    expect(await readPdfText(renter, document.id)).toContain(getExpectedText());
  });

  test('has a seal that holds the digest of all other bytes', async () => {
    const file = (await downloadDocument(renter, document.id)).toString('latin1');
    const [sealStart, sealEnd] = /\/ByteRange\s*\[0\s+(\d+)\s+(\d+)/.exec(file).slice(1).map(Number);
    const digest = createHash('sha256')
      .update(file.slice(0, sealStart) + file.slice(sealEnd), 'latin1')
      .digest('hex');

    expect(file.slice(sealStart, sealEnd).toLowerCase()).toContain(digest);
  });

  test('cannot be deleted', async () => {
    await expect(renter.api.documents.delete({ id: document.id })).rejects.toMatchObject({ code: 'DOCUMENT_IN_USE' });
  });

  test('is not stored again by a second run of the job', async () => {
    const payload = { leaseId: lease.id, ownerId: professional.id };
    await getTestServer().context.pool.query("SELECT graphile_worker.add_job('store-lease-pdf', $1)", [payload]);

    expect(await pullLeaseDocuments(renter)).toEqual([document]);
  });
});

test('markup in a name prints as typed', async () => {
  const name = '#panic("x") *Sam* <b>$a$</b> ]';
  const renter = await signWithTypedName(name);

  const [document] = await pullLeaseDocuments(renter);

  expect(await readPdfText(renter, document.id)).toContain(name);
});

test.each([
  ['ten scripts', 'Zoë Ζωή Зоя ليلى דוד प्रिया สมชาย 王伟 さくら 민준'],
  ['characters without a glyph', '\u{13000}\u{E000}\u{10FFFF}\uFFFF'],
  ['control characters', 'A\u0001\u001B\r\n\u2029\u202E\u2069\u2067B'],
  ['only combining marks', '\u0301'.repeat(80)],
  ['no space', 'W'.repeat(80)],
])('a name with %s does not fail the job', async (_, name) => {
  expect(await pullLeaseDocuments(await signWithTypedName(name))).toHaveLength(1);
});

test.each([
  ['直子さくら', 'NotoSansJP'],
  ['王直', 'NotoSansSC'],
])('the name %s is set in %s', async (name, expectedFont) => {
  const renter = await signWithTypedName(name);
  const [document] = await pullLeaseDocuments(renter);

  const fontNames = String(await downloadDocument(renter, document.id)).match(/NotoSans(JP|SC)/g);

  expect([...new Set(fontNames)]).toEqual([expectedFont]);
});

test.each(['und', 'yue-Hant', 'ar-001'])('a template in the locale %s does not fail the job', async (locale) => {
  const professional = await createVerifiedProfessional();
  const template = await createTemplate(professional, { locale });

  await createTenancy({ professional, offer: { templateId: template.id } });

  expect(await pullLeaseDocuments(professional)).toHaveLength(1);
});

test('the job skips a party whose account was deleted', async () => {
  const { renter, professional } = await createTenancy();
  await getTestServer().context.pool.query('UPDATE "user" SET deleted_at = now() WHERE id = $1', [renter.id]);

  const [document] = await pullLeaseDocuments(professional);

  expect(await pullRecords(professional, 'leases')).toMatchObject([
    { renterDocumentId: null, ownerDocumentId: document.id },
  ]);
});
