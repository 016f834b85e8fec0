import { createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createDocument, createImage, fetchPath } from '@rental/server/testing/factories/documents';
import { createPhoto } from '@rental/server/testing/factories/listings';
import { pullRecords } from '@rental/server/testing/pull-records';
import { strFromU8, unzipSync } from 'fflate';

let renter;
let professional;

beforeEach(async () => {
  ({ renter, professional } = await createApplicationScenario());
});

async function exportFiles(user) {
  const { url } = await user.api.privacy.createExportUrl();
  return unzipSync(new Uint8Array(await (await fetchPath(url)).arrayBuffer()));
}

test.each(['users', 'profiles', 'applications', 'messages'])("holds the user's %s", async (collection) => {
  const files = await exportFiles(renter);

  expect(JSON.parse(strFromU8(files[`data/${collection}.json`]))).toEqual(await pullRecords(renter, collection));
});

test('holds the original of a document, under a name without path separators', async () => {
  const content = await createImage(30, 20);
  const { id } = await createDocument(renter, { name: '../Tax 2026/27', content });

  const entries = Object.entries(await exportFiles(renter)).filter(([name]) => name.includes(id));

  expect(entries).toEqual([[expect.stringMatching(/^documents\/[^/]+\/[^/]+\.jpg$/), new Uint8Array(content)]]);
});

test("holds a professional's listing photos", async () => {
  const photoId = await createPhoto(professional);

  expect(Object.keys(await exportFiles(professional))).toContain(`photos/${photoId}.webp`);
});

test("holds none of an applicant's files", async () => {
  expect(Object.keys(await exportFiles(professional)).join()).not.toContain(renter.documentIds[0]);
});

test('its URL stops working at sign-out', async () => {
  const { url } = await renter.api.privacy.createExportUrl();
  expect((await fetchPath(url, { method: 'HEAD' })).status).toBe(200);

  await renter.api.accounts.signOut();

  expect((await fetchPath(url)).status).toBe(404);
});
