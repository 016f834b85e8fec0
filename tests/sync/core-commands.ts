import { randomUUID } from 'node:crypto';
import { buildApplicationInput, createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { createIssue, markReadUpTo, sendMessage } from '@rental/server/testing/factories/conversations';
import { createDocument } from '@rental/server/testing/factories/documents';
import { createSentLease, signLease } from '@rental/server/testing/factories/leases';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { buildPreferenceFields } from '@rental/server/testing/factories/matches';
import { createPendingVerification } from '@rental/server/testing/factories/verifications';
import { pairRentersWithListings, selectRecords, selectUsers } from './select-arguments.ts';

const OPEN_STATUSES = ['submitted', 'shortlisted', 'offered'];

/** Gives the later commands a lease, which the random walk alone reaches too seldom. */
export async function createListingWithLease(professional, renter) {
  const application = await createSubmittedApplication(renter, await createActiveListing(professional));
  return createSentLease(professional, application);
}

export function listCoreCommands({ renters, professionals, users, verifier }, stepIndex) {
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
    createListingWithLease: [selectUsers(professionals), (user) => createListingWithLease(user, renters[0])],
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
    restoreListings: [
      selectRecords(professionals, 'listings').filter(
        ([, listing]) => listing.wasAutoArchived && listing.isOwnerVerified,
      ),
      ({ api }) => api.listings.restoreAutoArchived(),
    ],
    deleteDraft: [
      selectRecords(professionals, 'listings', ['draft']),
      ({ api }, { id }) => api.listings.deleteDraft({ id }),
    ],

    savePreference: [
      selectUsers(renters),
      ({ api }) =>
        api.matches.savePreference(buildPreferenceFields({ maxRent: 150_000 + stepIndex, isDiscoverable: true })),
    ],
    markListing: [
      pairRentersWithListings(renters, professionals),
      ({ api }, { id }) => api.matches.markListing({ id, kind: 'saved' }),
    ],
    unmarkListing: [
      selectRecords(renters, 'listingMarks').slice(2),
      ({ api }, { id }) => api.matches.unmarkListing({ id }),
    ],

    saveApplicationDraft: [
      pairRentersWithListings(renters, professionals),
      (user, listing) => user.api.applications.saveDraft(buildApplicationInput(user, listing)),
    ],
    submitApplication: [
      pairRentersWithListings(renters, professionals),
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
      pairRentersWithListings(renters, professionals),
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
