import { randomUUID } from 'node:crypto';
import { createRenter, createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { buildListingFields, createDraftListing } from '@rental/server/testing/factories/listings';

test('a first pull holds only the records of its user', async () => {
  await createDraftListing(await createUnverifiedProfessional());
  const renter = await createRenter();

  const { changes } = await renter.api.sync.pull({});

  expect(changes).toMatchObject([{ collection: 'users', id: renter.id }]);
});

test('a pull returns the same record as the REST route', async () => {
  const professional = await createUnverifiedProfessional();
  const { cursor } = await professional.api.sync.pull({});
  const listing = await createDraftListing(professional);

  const { changes } = await professional.api.sync.pull({ cursor });

  expect(changes).toEqual([{ collection: 'listings', id: listing.id, record: listing }]);
});

test('a deleted record comes back as a removal', async () => {
  const professional = await createUnverifiedProfessional();
  const { id } = await createDraftListing(professional);
  const { cursor } = await professional.api.sync.pull({});
  await professional.api.listings.deleteDraft({ id });

  const { changes } = await professional.api.sync.pull({ cursor });

  expect(changes).toEqual([{ collection: 'listings', id, record: null }]);
});

test('a cursor from another epoch restarts from the beginning', async () => {
  const renter = await createRenter();

  const page = await renter.api.sync.pull({ cursor: `${randomUUID()}:1` });

  expect(page).toMatchObject({ isReset: true, changes: [{ id: renter.id }] });
});

test('paging during concurrent writes misses no change', async () => {
  const professional = await createUnverifiedProfessional();
  const listings = await Promise.all(Array.from({ length: 30 }, () => createDraftListing(professional)));
  let page = await professional.api.sync.pull({});
  let isWriting = true;
  const writes = Promise.all(
    listings.map(({ id }) => professional.api.listings.update({ id, ...buildListingFields({ rent: 99 }) })),
  ).finally(() => (isWriting = false));

  const changedIds = new Set();
  let shouldContinue = true;
  while (shouldContinue) {
    const wasWriting = isWriting;
    page = await professional.api.sync.pull({ cursor: page.cursor, pageSize: 2 });
    page.changes.forEach(({ id }) => changedIds.add(id));
    shouldContinue = wasWriting || page.hasMore;
  }
  await writes;

  expect(changedIds.size).toBe(30);
});
