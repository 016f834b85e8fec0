import { createUnverifiedProfessional } from '@rental/server/testing/factories/accounts';
import { createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { findUnusedCity } from '@rental/server/testing/factories/cities';
import { readStoredFiles } from '@rental/server/testing/factories/documents';
import { createImportInput, importTable } from '@rental/server/testing/factories/imports';
import { createDraftListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

const TABLE = ['ref,address,rent,baths,year built', 'A-1,Weserstraße 5,1600,2,1908'];

let owner;

beforeEach(async () => {
  owner = await createVerifiedProfessional();
});

const createTable = (rowCount) => ['address,rent', ...Array(rowCount).fill('Weserstraße 5,900')];

test('imports the good rows around a bad one as drafts', async () => {
  await importTable(owner, ['address,rent', 'Weserstraße 5,900', ',900', 'Weserstraße 7,900']);

  expect(await pullRecords(owner, 'listings')).toMatchObject([{ status: 'draft' }, { status: 'draft' }]);
});

test('reports the row of a cell that PostgreSQL cannot store', async () => {
  const report = await importTable(owner, ['address,rent', 'Weserstraße 5,900', 'Weserstraße\0 6,900']);

  expect(report).toMatchObject({ createdCount: 1, problems: [{ cause: 'invalid', rowNumbers: [3] }] });
});

test('deletes the uploaded file', async () => {
  const professional = await createUnverifiedProfessional();

  await importTable(professional);

  expect(await readStoredFiles(professional)).toEqual([]);
});

test('creates each draft once when start is retried', async () => {
  const input = await createImportInput(owner, createTable(2));

  await Promise.all([owner.api.imports.start(input), owner.api.imports.start(input)]);
  await getTestServer().runQueuedJobs();
  await owner.api.imports.start(input);
  await getTestServer().runQueuedJobs();

  expect(await pullRecords(owner, 'listings')).toHaveLength(2);
});

test('creates each draft once when an import is resumed after its job was lost in the second batch', async () => {
  const { context, runQueuedJobs, runScheduledJob } = getTestServer();
  await owner.api.imports.start(await createImportInput(owner, createTable(501)));
  await context.pool.query(
    'ALTER TABLE listing_import ADD CONSTRAINT first_batch_only CHECK (created_count <= 500) NOT VALID',
  );
  await expect(runQueuedJobs()).rejects.toThrow('first_batch_only');
  await context.pool.query('ALTER TABLE listing_import DROP CONSTRAINT first_batch_only');
  await context.pool.query('SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');

  await runScheduledJob('resume-imports');

  expect(await pullRecords(owner, 'listings')).toHaveLength(501);
});

describe('importing again', () => {
  beforeEach(() => importTable(owner, TABLE));

  test('changes only the mapped fields of the listing with that reference', async () => {
    const [listing] = await pullRecords(owner, 'listings');

    await importTable(owner, ['ref,rent,lift', 'A-1,1700,yes'], { defaults: { furnished: true } });

    expect(await pullRecords(owner, 'listings')).toEqual([
      { ...listing, rent: 170_000, building: { ...listing.building, lift: true }, updatedAt: expect.any(String) },
    ]);
  });

  test("skips a rent that was read in another currency than the listing's", async () => {
    const report = await importTable(owner, ['ref,rent', 'A-1,1700'], { defaults: { currency: 'JPY' } });

    expect(report).toMatchObject({ updatedCount: 0, problems: [{ cause: 'other_currency', rowNumbers: [2] }] });
  });

  test('skips the second row with one reference', async () => {
    const report = await importTable(owner, ['ref,rent', 'A-1,1700', 'A-1,1800']);

    expect(report).toMatchObject({ updatedCount: 1, problems: [{ cause: 'duplicate', rowNumbers: [3] }] });
  });

  test("never matches another owner's reference or listing id", async () => {
    const [listing] = await pullRecords(owner, 'listings');

    const report = await importTable(await createUnverifiedProfessional(), [
      ...TABLE,
      `${listing.id},Weserstraße 6,1,1,`,
    ]);

    expect(report).toMatchObject({ createdCount: 2, updatedCount: 0 });
  });
});

test('creates one listing when two imports of one reference overlap', async () => {
  await owner.api.imports.start(await createImportInput(owner, TABLE));

  await importTable(owner, TABLE);

  expect(await pullRecords(owner, 'listings')).toHaveLength(1);
});

test("lists only the caller's imports", async () => {
  await importTable(await createUnverifiedProfessional());
  const { id } = await importTable(owner);

  expect(await owner.api.imports.listRecent()).toMatchObject([{ id }]);
});

describe('publishDrafts', () => {
  test('leaves out drafts that are not from the given import', async () => {
    const otherDraft = await createDraftListing(owner);
    const { id } = await importTable(owner, createTable(2));

    await owner.api.imports.publishDrafts({ importId: id });

    const listings = await pullRecords(owner, 'listings');
    expect(listings.filter(({ status }) => status !== 'active')).toEqual([otherDraft]);
  });

  test('refuses an unverified owner', async () => {
    const professional = await createUnverifiedProfessional();

    await expect(professional.api.imports.publishDrafts({})).rejects.toMatchObject({ code: 'VERIFICATION_REQUIRED' });
  });
});

describe('deleteDrafts', () => {
  test('deletes only the drafts of the given import', async () => {
    const otherDraft = await createDraftListing(owner);
    const { id } = await importTable(owner, createTable(2));

    await owner.api.imports.deleteDrafts({ id });

    expect(await pullRecords(owner, 'listings')).toEqual([otherDraft]);
  });

  test('keeps a listing that has been published', async () => {
    const { id } = await importTable(owner, createTable(1));
    await owner.api.imports.publishDrafts({ importId: id });

    await owner.api.imports.deleteDrafts({ id });

    expect(await pullRecords(owner, 'listings')).toMatchObject([{ status: 'active' }]);
  });
});

describe('alerts', () => {
  let cityId;
  let renter;

  beforeEach(async () => {
    cityId = (await findUnusedCity()).id;
    renter = await createRenterWithPreference({ cityId, maxRent: 150_000 });
  });

  test('drafts that are published together make one notification', async () => {
    await importTable(owner, createTable(3), { defaults: { cityId } });

    await owner.api.imports.publishDrafts({});
    await getTestServer().runQueuedJobs();

    expect(await pullRecords(renter, 'notifications')).toMatchObject([{ type: 'new_matches' }]);
  });

  test('an import that lowers a rent into budget notifies the renter', async () => {
    await importTable(owner, TABLE, { defaults: { cityId } });
    await owner.api.imports.publishDrafts({});
    await getTestServer().runQueuedJobs();

    await importTable(owner, ['ref,rent', 'A-1,1400']);

    expect(await pullRecords(renter, 'notifications')).toMatchObject([{ type: 'new_matches' }]);
  });
});

test('a new currency stops incomes in the old one from being compared', async () => {
  await importTable(owner, TABLE);
  const [{ id }] = await pullRecords(owner, 'listings');
  const listing = await owner.api.listings.publish({ id });
  await createSubmittedApplication(await createReadyRenter({ incomeCurrency: 'EUR' }), listing);

  await importTable(owner, ['ref,rent,currency', 'A-1,1700,USD']);

  expect(await pullRecords(owner, 'applications')).toMatchObject([{ comparableIncome: null }]);
});

test('a file that can only update reports a reference that no listing has', async () => {
  const { problems } = await importTable(owner, ['ref,rent', 'Z-9,1700']);

  expect(problems).toMatchObject([{ cause: 'unknown_reference', text: 'Z-9' }]);
});
