import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import {
  createRenter,
  createUnverifiedProfessional,
  requestCode,
  signIn,
} from '@rental/server/testing/factories/accounts';
import { buildApplicationInput } from '@rental/server/testing/factories/applications';
import { addReportPhoto, confirmReport, createReportScenario } from '@rental/server/testing/factories/inspections';
import { createLeaseScenario, createRenewal, createTemplate, signLease } from '@rental/server/testing/factories/leases';
import { createActiveListing, createDraftListing, createPhoto } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { createPendingVerification, createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { bookSlot, createSlot } from '@rental/server/testing/factories/viewings';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

const { context, fileDirectory, runQueuedJobs } = getTestServer();

// What remains of every deleted account: an anonymous row, and the change that signs its devices out.
const PLACEHOLDER_TABLES = ['sync_change', 'sync_counter', 'user'];

async function deleteAccount({ api, email }) {
  await runQueuedJobs();
  await api.privacy.deleteAccount({ code: await requestCode(email, 'delete_account') });
  await runQueuedJobs();
}

/** Searches every column of every table, so that a table added later is covered too. */
async function findTablesContaining(text) {
  const tables = await context.pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = new Set();
  for (const { tablename } of tables.rows) {
    const { rowCount } = await context.pool.query(`SELECT FROM "${tablename}" AS t WHERE strpos(t::text, $1) > 0`, [
      text,
    ]);
    if (rowCount > 0) {
      tableNames.add(tablename);
    }
  }
  return tableNames;
}

function findFiles(id) {
  return readdirSync(fileDirectory, { recursive: true }).filter((path) => path.includes(id));
}

describe('a deleted tenant', () => {
  let scenario;

  beforeAll(async () => {
    scenario = await createTenancy({ renter: await createRenterWithPreference() });
    await deleteAccount(scenario.renter);
  });

  test('remains only in what the landlord keeps', async () => {
    expect(await findTablesContaining(scenario.renter.id)).toEqual(
      new Set([...PLACEHOLDER_TABLES, 'application', 'conversation', 'lease', 'lease_signature', 'tenancy']),
    );
  });

  test.each(['dob', 'phone', 'currentAddress', 'employer', 'bio'])('leaves no trace of the %s', async (field) => {
    expect(await findTablesContaining(scenario.renter.facts[field])).toEqual(new Set());
  });

  test("leaves the email address only on the lease's signature", async () => {
    expect(await findTablesContaining(scenario.renter.email)).toEqual(new Set(['lease_signature']));
  });

  test('leaves no file', () => {
    expect(findFiles(scenario.renter.id)).toEqual([]);
  });

  test('leaves the landlord the signed lease', async () => {
    expect(await pullRecords(scenario.professional, 'leases')).toMatchObject([{ body: scenario.lease.body }]);
  });

  test('ends the tenancy in the app', async () => {
    expect(await pullRecords(scenario.professional, 'tenancies')).toMatchObject([{ status: 'ended' }]);
  });

  test('leaves the landlord a read-only thread', async () => {
    expect(await pullRecords(scenario.professional, 'conversations')).toMatchObject([
      { readOnlyReason: 'account_deleted' },
    ]);
  });

  test('can sign up again as a new account', async () => {
    const user = await signIn(scenario.renter.email, { role: 'renter', displayName: 'Rita', language: 'en' });

    expect(await pullRecords(user, 'leases')).toEqual([]);
  });
});

describe('a deleted landlord', () => {
  let scenario;
  let photoId;

  beforeAll(async () => {
    const professional = await createVerifiedProfessional();
    photoId = await createPhoto(professional);
    scenario = await createTenancy({ professional, listing: { photoIds: [photoId] } });
    await deleteAccount(professional);
  });

  test('remains only in what the tenant keeps', async () => {
    expect(await findTablesContaining(scenario.professional.id)).toEqual(
      new Set([...PLACEHOLDER_TABLES, 'application', 'conversation', 'lease', 'lease_signature', 'listing', 'tenancy']),
    );
  });

  test('leaves no file', () => {
    expect([scenario.professional.id, photoId].flatMap(findFiles)).toEqual([]);
  });

  test("no longer has access to the tenant's documents", async () => {
    expect(await pullRecords(scenario.renter, 'documentAccess')).toEqual([]);
  });
});

describe('a deleted applicant', () => {
  let professional;

  beforeAll(async () => {
    const scenario = await createLeaseScenario();
    professional = scenario.professional;
    await signLease(scenario.renter, scenario.lease);
    await bookSlot(scenario.renter, await createSlot(professional, scenario.listing));
    await deleteAccount(scenario.renter);
  });

  test.each(['applications', 'leases'])("is gone from the professional's %s", async (collection) => {
    expect(await pullRecords(professional, collection)).toEqual([]);
  });

  test('leaves a cancelled viewing without a name', async () => {
    expect(await pullRecords(professional, 'viewings')).toMatchObject([{ status: 'cancelled', renterName: '' }]);
  });
});

test('a professional who dealt with nobody leaves no name behind', async () => {
  const professional = await createUnverifiedProfessional('Ingrid Solberg');
  await createPendingVerification(professional);
  await createDraftListing(professional, { title: 'Flat of Ingrid Solberg' });

  await deleteAccount(professional);

  expect(await findTablesContaining('Ingrid Solberg')).toEqual(new Set());
});

test('a sign-in code does not delete the account', async () => {
  const { api, email } = await createRenter();

  await expect(api.privacy.deleteAccount({ code: await requestCode(email, 'sign_in') })).rejects.toMatchObject({
    code: 'CODE_INVALID',
  });
});

describe.each([
  ['renter', 'professional'],
  ['professional', 'renter'],
])("deleting a tenancy's %s", (party, otherParty) => {
  let scenario, photo;

  beforeAll(async () => {
    scenario = await createReportScenario();
    photo = await addReportPhoto(scenario[party], scenario.room);
    await confirmReport(scenario.renter, scenario.reportId);
    await confirmReport(scenario.professional, scenario.reportId);
    await createRenewal(scenario.professional, scenario.lease);
    await deleteAccount(scenario[party]);
  });

  test('removes the pending renewal', async () => {
    expect(await pullRecords(scenario[otherParty], 'leases')).toMatchObject([{ status: 'fully_signed' }]);
  });

  test("keeps the other party's PDFs", async () => {
    const documents = await pullRecords(scenario[otherParty], 'documents');

    expect(documents.filter(({ category }) => category === 'lease')).toHaveLength(2);
  });

  test("keeps a report's photos until the other party is deleted too", async () => {
    expect(findFiles(photo.photoId)).toHaveLength(2);

    await deleteAccount(scenario[otherParty]);

    expect(findFiles(photo.photoId)).toEqual([]);
  });
});

test("deletion erases a professional's lease templates", async () => {
  const professional = await createUnverifiedProfessional();
  const template = await createTemplate(professional);

  await deleteAccount(professional);

  expect(await findTablesContaining(template.id)).toEqual(new Set());
});

test("deletion erases the video link of a professional's unbooked slot", async () => {
  const { professional, listing } = await createLeaseScenario();
  const { videoUrl } = await createSlot(professional, listing, { videoUrl: 'https://meet.example.com/ingrid' });

  await deleteAccount(professional);

  expect(await findTablesContaining(videoUrl)).toEqual(new Set());
});

test('a renter keeps the cancelled viewing of a deleted professional', async () => {
  const { professional, renter, listing } = await createLeaseScenario();
  await bookSlot(renter, await createSlot(professional, listing));

  await deleteAccount(professional);

  expect(await pullRecords(renter, 'viewings')).toMatchObject([{ status: 'cancelled' }]);
});

describe('a request that was authenticated before the deletion', () => {
  let professional, renter, listing, lease;

  beforeAll(async () => {
    ({ professional, renter, listing, lease } = await createLeaseScenario());
    // The sessions stay, so requests pass authentication as if they had already been running.
    await context.pool.query('UPDATE "user" SET deleted_at = now() WHERE id IN ($1, $2)', [professional.id, renter.id]);
  });

  test('cannot update a listing', async () => {
    await expect(professional.api.listings.update(listing)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot save a note', async () => {
    const note = { id: lease.applicationId, text: 'Pays on time' };

    await expect(professional.api.applications.saveNote(note)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });

  test('cannot create a report', async () => {
    const report = { id: randomUUID(), listingId: listing.id, subject: 'listing', reason: 'other', details: '' };

    await expect(renter.api.moderation.createReport(report)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});

test("a deleted renter's draft application is not named to the landlord", async () => {
  const renter = await createReadyRenter();
  const listing = await createActiveListing(await createVerifiedProfessional());
  const draft = await renter.api.applications.saveDraft(buildApplicationInput(renter, listing));

  await deleteAccount(renter);

  expect(await findTablesContaining(draft.id)).toEqual(new Set());
});
