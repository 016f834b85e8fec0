import { randomUUID } from 'node:crypto';
import { errorStatuses, getErrorCode } from '@rental/contract';
import { createVerifier } from '@rental/server/testing/factories/accounts';
import { buildApplicationInput, createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createIssue, markReadUpTo, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument } from '@rental/server/testing/factories/documents';
import { createSentLease, signLease } from '@rental/server/testing/factories/leases';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { buildPreferenceFields } from '@rental/server/testing/factories/matches';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { createPendingVerification, createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { getTestServer } from '@rental/server/testing/test-server';
import * as fc from 'fast-check';

const STEP_COUNT = 150;
const OPEN_STATUSES = ['submitted', 'shortlisted', 'offered'];

jest.setTimeout(300_000);

let renters, professionals, users, verifier;

/** Applies the user's new changes to `user.records`, as a phone does. */
async function pullIncrementally(user) {
  const { changes, cursor, hasMore } = await user.api.sync.pull({ cursor: user.cursor, pageSize: 2 });
  for (const { collection, id, record } of changes) {
    user.records[`${collection}/${id}`] = record ?? undefined;
  }
  user.cursor = cursor;
  return hasMore ? pullIncrementally(user) : user.records;
}

/** Returns a `[user, record]` pair for each synced record whose status, if `statuses` is given, is among them. */
function selectRecords(someUsers, collection, statuses) {
  return someUsers.flatMap((user) =>
    Object.entries(user.records)
      .filter(
        ([key, record]) => key.startsWith(`${collection}/`) && record && (statuses?.includes(record.status) ?? true),
      )
      .map(([, record]) => [user, record]),
  );
}

function selectUsers(someUsers) {
  return someUsers.map((user) => [user]);
}

function pairRentersWithListings() {
  return selectRecords(professionals, 'listings', ['active']).flatMap(([, listing]) =>
    renters.map((renter) => [renter, listing]),
  );
}

/** Gives the later commands a lease, which the random walk alone reaches too seldom. */
async function createListingWithLease(professional) {
  const application = await createSubmittedApplication(renters[0], await createActiveListing(professional));
  return createSentLease(professional, application);
}

/**
 * Add each new command here as `name: [argumentLists, run]`. A step runs one command with one of its argument lists.
 * `stepIndex` supplies values that differ from those of every earlier step.
 */
function listCommands(stepIndex) {
  const text = `Step ${stepIndex}`;
  const { moderation } = verifier.api;
  const ownerApplications = selectRecords(professionals, 'applications', OPEN_STATUSES);
  const conversations = selectRecords(users, 'conversations');
  const spareDocuments = selectRecords(users, 'documents').filter(([, { category }]) => category === 'other');
  const pendingVerifications = selectRecords(professionals, 'verifications', ['pending']);
  return {
    addDocument: [selectUsers(users), (user) => createDocument(user)],
    renameDocument: [
      selectRecords(users, 'documents'),
      ({ api }, document) => api.documents.update({ ...document, name: text }),
    ],
    deleteDocument: [spareDocuments, ({ api }, { id }) => api.documents.delete({ id })],
    openSharedDocument: [
      ownerApplications,
      ({ api }, { renterId }) =>
        api.documents.openShared({ id: renters.find(({ id }) => id === renterId).documentIds[0] }),
    ],
    saveProfile: [selectUsers(renters), ({ api, facts }) => api.profiles.save({ ...facts, legalName: text })],

    submitVerification: [
      selectRecords(professionals, 'users').filter(([, { isVerified }]) => !isVerified),
      (user) => createPendingVerification({ ...user, displayName: text }),
    ],
    approveVerification: [pendingVerifications, (_user, { id }) => moderation.approveVerification({ id })],
    rejectVerification: [pendingVerifications, (_user, { id }) => moderation.rejectVerification({ id, reason: text })],
    revokeVerification: [
      selectRecords(professionals.slice(1), 'verifications', ['approved']),
      (_user, { id }) => moderation.revokeVerification({ id, reason: text }),
    ],

    createDraft: [selectUsers(professionals), (user) => createDraftListing(user)],
    createListingWithLease: [selectUsers(professionals), createListingWithLease],
    updateListing: [
      selectRecords(professionals, 'listings'),
      ({ api }, listing) => api.listings.update({ ...listing, title: text }),
    ],
    publishListing: [
      selectRecords(professionals, 'listings', ['draft', 'archived']),
      ({ api }, { id }) => api.listings.publish({ id }),
    ],
    archiveListing: [
      selectRecords(professionals, 'listings', ['active', 'let']),
      ({ api }, { id }) => api.listings.archive({ id }),
    ],
    deleteDraft: [
      selectRecords(professionals, 'listings', ['draft']),
      ({ api }, { id }) => api.listings.deleteDraft({ id }),
    ],

    savePreference: [
      selectUsers(renters),
      ({ api }) => api.matches.savePreference(buildPreferenceFields({ maxRent: 150_000 + stepIndex })),
    ],
    markListing: [pairRentersWithListings(), ({ api }, { id }) => api.matches.markListing({ id, kind: 'saved' })],
    unmarkListing: [
      selectRecords(renters, 'listingMarks').slice(2),
      ({ api }, { id }) => api.matches.unmarkListing({ id }),
    ],

    saveApplicationDraft: [
      pairRentersWithListings(),
      (user, listing) => user.api.applications.saveDraft(buildApplicationInput(user, listing)),
    ],
    submitApplication: [
      pairRentersWithListings(),
      (user, listing) => createSubmittedApplication(user, listing, { legalName: text }),
    ],
    withdrawApplication: [
      selectRecords(renters, 'applications', ['draft', ...OPEN_STATUSES]),
      ({ api }, { id }) => api.applications.withdraw({ id }),
    ],
    viewApplication: [ownerApplications, ({ api }, { id }) => api.applications.markViewed({ id })],
    shortlistApplication: [
      selectRecords(professionals, 'applications', ['submitted']),
      ({ api }, { id }) => api.applications.shortlist({ id }),
    ],
    declineApplication: [
      ownerApplications,
      ({ api }, { id, listingId }) => api.applications.decline({ listingId, ids: [id] }),
    ],
    saveNote: [ownerApplications, ({ api }, { id }) => api.applications.saveNote({ id, text })],

    sendLease: [
      selectRecords(professionals, 'applications', ['submitted', 'shortlisted']),
      (user, application) => createSentLease(user, application),
    ],
    viewLease: [selectRecords(renters, 'leases', ['sent']), ({ api }, { id }) => api.leases.markViewed({ id })],
    signLease: [selectRecords(renters, 'leases', ['sent']), signLease],
    countersignLease: [selectRecords(professionals, 'leases', ['signed_by_renter']), signLease],
    declineLease: [selectRecords(renters, 'leases', ['sent']), ({ api }, { id }) => api.leases.decline({ id })],
    voidLease: [
      selectRecords(professionals, 'leases', ['sent', 'signed_by_renter']),
      ({ api }, { id }) => api.leases.void({ id }),
    ],

    addCharge: [
      selectRecords(professionals, 'tenancies'),
      ({ api }, { id }) =>
        api.tenancies.addCharge({ id: randomUUID(), tenancyId: id, note: text, amount: 5000, dueDate: '2027-03-01' }),
    ],
    receivePayment: [
      selectRecords(professionals, 'payments'),
      ({ api }, { id }) => api.tenancies.markReceived({ id: randomUUID(), paymentId: id }),
    ],

    askAboutListing: [
      pairRentersWithListings(),
      (user, { id }) => sendMessage(user, { listingId: id, renterId: user.id, issueId: null }),
    ],
    sendAttachment: [
      conversations,
      async (user, { id, listingId, renterId, isIssue }) =>
        sendMessage(
          user,
          { listingId, renterId, issueId: isIssue ? id : null },
          { attachmentDocumentId: (await createDocument(user)).id },
        ),
    ],
    readThread: [
      conversations,
      (user, { lastMessageId }) => markReadUpTo(user, user.records[`messages/${lastMessageId}`]),
    ],
    reportIssue: [selectRecords(renters, 'tenancies'), (user, { listingId }) => createIssue(user, { id: listingId })],
    toggleIssue: [
      conversations.filter(([, { isIssue }]) => isIssue),
      ({ api }, { id, issueStatus }) =>
        api.conversations.setIssueStatus({ id, status: issueStatus === 'open' ? 'resolved' : 'open' }),
    ],

    readNotification: [selectRecords(users, 'notifications'), ({ api }, { id }) => api.notifications.markRead({ id })],
    readAllNotifications: [selectUsers(users), ({ api }) => api.notifications.markAllRead()],
    setCategory: [
      selectUsers(users),
      ({ api }) => api.notifications.setCategory({ category: 'leases', isEnabled: stepIndex % 2 === 0 }),
    ],
  };
}

function countRuns(history, name) {
  return history.filter((pastName) => pastName === name).length;
}

/** Runs one of the three possible commands that have run least. Returns its name, unless the server refused it. */
async function runRandomCommand(stepIndex, [commandChoice, argumentChoice], history) {
  const possibleCommands = Object.entries(listCommands(stepIndex))
    .filter(([, [argumentLists]]) => argumentLists.length > 0)
    .sort(([left], [right]) => countRuns(history, left) - countRuns(history, right));
  const [name, [argumentLists, run]] = possibleCommands[commandChoice % 3];
  try {
    await run(...argumentLists[argumentChoice % argumentLists.length]);
    return name;
  } catch (error) {
    if (![403, 409, 422].includes(errorStatuses[getErrorCode(error)])) {
      throw new Error(`${name} failed at step ${stepIndex}`, { cause: error });
    }
  }
}

test("after each of a random sequence of commands, every user's incremental sync equals a direct query", async () => {
  renters = await Promise.all([createReadyRenter(), createReadyRenter()]);
  professionals = await Promise.all([createVerifiedProfessional(), createVerifiedProfessional()]);
  users = [...renters, ...professionals].map((user) => Object.assign(user, { records: {} }));
  verifier = await createVerifier();
  await createTenancy({ renter: renters[1], professional: professionals[1] });
  await signLease(renters[0], await createListingWithLease(professionals[0]));
  await Promise.all(users.map(pullIncrementally));
  const steps = await fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat())), { seed: 1, numRuns: STEP_COUNT });
  const history = [];

  for (const [stepIndex, choices] of steps.entries()) {
    const command = await runRandomCommand(stepIndex, choices, history);
    history.push(command);

    const records = await Promise.all(users.map(pullIncrementally));
    const expectedRecords = await getTestServer().queryReadableRecords(users.map(({ id }) => id));
    expect({ command, records }).toEqual({ command, records: expectedRecords });
  }

  expect(Object.keys(listCommands(0)).filter((name) => !history.includes(name))).toEqual([]);
});
