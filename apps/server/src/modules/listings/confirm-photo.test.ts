import { getPhotoPath } from '@rental/contract';
import { DAY_MS } from '@rental/domain/values';
import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createDocument, createImage, fetchPath } from '@rental/server/testing/factories/documents';
import { createDraftListing, createPhoto } from '@rental/server/testing/factories/listings';
import { getTestServer } from '@rental/server/testing/test-server';

const { sharp, clock, runScheduledJob } = getTestServer();
let owner;

beforeAll(async () => {
  owner = await createUnverifiedProfessional();
});

async function readPhotoMetadata(photoId, size) {
  const response = await fetchPath(getPhotoPath(photoId, size));
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

test('serves a rotated photo upright', async () => {
  const content = await sharp(await createImage(60, 40))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  expect(await readPhotoMetadata(await createPhoto(owner, content), 'full')).toMatchObject({ width: 40, height: 60 });
});

test('serves a photo without its metadata', async () => {
  const content = await sharp(await createImage())
    .withExif({ IFD3: { GPSLatitude: '52/1 30/1 0/1' } })
    .toBuffer();

  expect(await readPhotoMetadata(await createPhoto(owner, content), 'full')).not.toHaveProperty('exif');
});

test('scales a large photo down to 1600 pixels', async () => {
  const photoId = await createPhoto(owner, await createImage(3200, 1600));

  expect(await readPhotoMetadata(photoId, 'full')).toMatchObject({ width: 1600, height: 800 });
});

test('the card of a photo that compresses badly is at most 80 KB', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  const content = await sharp({ create: { width: 1200, height: 800, channels: 3, noise } })
    .jpeg()
    .toBuffer();

  const { size } = await readPhotoMetadata(await createPhoto(owner, content), 'card');

  expect(size).toBeLessThanOrEqual(80_000);
});

test('refuses a file that is not an image', async () => {
  await expect(createPhoto(owner, Buffer.from('<svg/>'))).rejects.toMatchObject({ code: 'FILE_NOT_ALLOWED' });
});

test('a private document cannot become a public photo', async () => {
  const { id } = await createDocument(owner);
  await expect(owner.api.listings.confirmPhoto({ id })).rejects.toMatchObject({ code: 'NOT_FOUND' });

  expect((await fetchPath(getPhotoPath(id, 'full'))).status).toBe(404);
});

test('the clean-up job deletes only the photos that no listing uses', async () => {
  const [usedPhotoId, unusedPhotoId] = [await createPhoto(owner), await createPhoto(owner)];
  await createDraftListing(owner, { photoIds: [usedPhotoId] });
  clock.advance(8 * DAY_MS);

  await runScheduledJob('delete-unused-photos');

  expect((await fetchPath(getPhotoPath(usedPhotoId, 'card'))).status).toBe(200);
  expect((await fetchPath(getPhotoPath(unusedPhotoId, 'card'))).status).toBe(404);
});
