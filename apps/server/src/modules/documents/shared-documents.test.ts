import { createVerifier } from '@rental/server/testing/factories/accounts';
import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createImage, downloadFile, fetchPath } from '@rental/server/testing/factories/documents';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

const { context, sharp } = getTestServer();

describe("an applicant's document", () => {
  let renter;
  let professional;
  let application;
  let id;

  beforeEach(async () => {
    ({ renter, professional, application } = await createApplicationScenario({ listing: { title: 'Canal loft' } }));
    [id] = renter.documentIds;
  });

  afterEach(() => jest.restoreAllMocks());

  async function openFirstPage() {
    return (await professional.api.documents.openShared({ id })).pageUrls[0];
  }

  async function findGrants() {
    return (await pullRecords(renter, 'documentAccess')).find((access) => access.id === id)?.grants;
  }

  async function revokeProfessional() {
    const verifier = await createVerifier();
    await verifier.api.moderation.revokeVerification({ id: professional.verificationId, reason: 'Fraud' });
  }

  test('is served with a watermark of recipient, listing and date', async () => {
    const runTask = jest.spyOn(context.media, 'run');

    const page = await downloadFile(await openFirstPage());

    const lines = ['Paul Weber', 'Canal loft', '8 Jan 2027'];
    expect(runTask).toHaveBeenLastCalledWith('applyWatermark', expect.objectContaining({ lines }));
    expect(page.equals(await runTask.mock.results.at(-1).value)).toBe(true);
  });

  test('may not be cached', async () => {
    expect((await fetchPath(await openFirstPage())).headers.get('cache-control')).toBe('no-store');
  });

  test("has no original under the signature of a professional's page", async () => {
    const [, query] = (await openFirstPage()).split('?');

    expect((await fetchPath(`/files/documents/${id}/original?${query}`)).status).toBe(403);
  });

  test('tells its owner who has access', async () => {
    expect(await findGrants()).toMatchObject([
      { reason: 'application', granteeName: 'Paul Weber', listingTitle: 'Canal loft', openCount: 0 },
    ]);
  });

  test('tells its owner when it was opened', async () => {
    await openFirstPage();
    await setCurrentTime('2027-01-09T08:30:00.000Z');
    await openFirstPage();

    const recentOpenings = [expect.stringMatching(/^2027-01-09T08:30/), expect.stringMatching(/^2027-01-08T12:00/)];
    expect(await findGrants()).toMatchObject([{ openCount: 2, recentOpenings }]);
  });

  test('cannot be deleted', async () => {
    await expect(renter.api.documents.delete({ id })).rejects.toMatchObject({ code: 'DOCUMENT_IN_USE' });
  });

  test('a suspension ends the URLs that were already issued', async () => {
    const pageUrl = await openFirstPage();
    await downloadFile(pageUrl);

    await getTestServer().context.pool.query('UPDATE "user" SET suspended_at = now() WHERE id = $1', [professional.id]);

    expect((await fetchPath(pageUrl)).status).toBe(404);
  });

  describe.each([
    ['withdrawal', () => renter.api.applications.withdraw({ id: application.id })],
    [
      'decline',
      () => professional.api.applications.decline({ listingId: application.listingId, ids: [application.id] }),
    ],
    ['revocation', revokeProfessional],
  ])('after a %s', (_event, closeApplication) => {
    test('is gone from a URL that was already issued', async () => {
      const pageUrl = await openFirstPage();
      await downloadFile(pageUrl);

      await closeApplication();

      expect((await fetchPath(pageUrl)).status).toBe(404);
    });

    test('can be deleted', async () => {
      await closeApplication();

      await renter.api.documents.delete({ id });

      expect(await pullRecords(renter, 'documents')).toMatchObject([{ name: 'Payslip' }]);
    });
  });
});

describe('a watermark', () => {
  async function renderWatermark(lines, [width, height] = [600, 800]) {
    return Buffer.from(await context.media.run('applyWatermark', { image: await createImage(width, height), lines }));
  }

  // A missing glyph is drawn as the same box for every character, so two letters would look alike.
  test.each([
    'ŁŻ',
    'ЖЯ',
    'ΩΨ',
    'عش',
    'אש',
    'कम',
    'কম',
    'கழ',
    'กฮ',
    'აშ',
    'ԱՖ',
    'ሀዘ',
    '东门',
    '臺灣',
    'あカ',
    '김한',
    '🏠🌳',
  ])('draws %s as two different glyphs', async (letters) => {
    const [firstImage, secondImage] = await Promise.all([...letters].map((letter) => renderWatermark([letter])));

    expect(firstImage.equals(secondImage)).toBe(false);
  });

  test.each([
    ['a short title', 'Loft'],
    ['a long title', 'Bright loft by the canal '.repeat(5)],
    ['line breaks', `Loft${'\n'.repeat(100)}Berlin`],
    ['Typst markup', '#panic("title") $ ] *'],
  ])('with %s marks every quarter of the page', async (_description, title) => {
    const image = await renderWatermark(['Paul Weber', title, '8 Jan 2027']);

    for (const [left, top] of [
      [0, 0],
      [300, 0],
      [0, 400],
      [300, 400],
    ]) {
      const quarter = await sharp(image).extract({ left, top, width: 300, height: 400 }).toBuffer();
      expect((await sharp(quarter).stats()).channels[0].stdev).toBeGreaterThan(2);
    }
  });

  test('fits an image of one pixel', async () => {
    expect(await sharp(await renderWatermark(['Paul Weber'], [1, 1])).metadata()).toMatchObject({
      width: 1,
      height: 1,
    });
  });
});
