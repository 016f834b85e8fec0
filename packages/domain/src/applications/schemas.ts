import { DocumentCategory } from '../documents/index.ts';
import { ProfileFacts, RequiredProfileFacts } from '../profiles/index.ts';
import { CalendarDate, createTextSchema, Id, Instant, type } from '../values/index.ts';

export const MAX_ATTACHMENT_COUNT = 20;
export const MAX_DECLINE_COUNT = 500;

const ApplicationStatus = type(
  "'draft' | 'submitted' | 'shortlisted' | 'declined' | 'offered' | 'withdrawn' | 'leased'",
);
export type ApplicationStatus = typeof ApplicationStatus.infer;

const ApplicationDetails = type({
  moveIn: CalendarDate,
  documentIds: Id.array()
    .atMostLength(MAX_ATTACHMENT_COUNT)
    .narrow((ids, context) => new Set(ids).size === ids.length || context.mustBe('free of duplicates')),
});

export const ApplicationFields = RequiredProfileFacts.merge(ApplicationDetails);
export type ApplicationFields = typeof ApplicationFields.infer;

export const DraftApplicationFields = ProfileFacts.merge(ApplicationDetails);
export type DraftApplicationFields = typeof DraftApplicationFields.infer;

const AttachedDocument = type({ id: Id, name: 'string', category: DocumentCategory });
export type AttachedDocument = typeof AttachedDocument.infer;

export const Application = type({
  id: Id,
  listingId: Id,
  renterId: Id,
  ownerId: Id,
  status: ApplicationStatus,
  renterName: 'string',
  moveIn: CalendarDate,
  /** Null in a draft, and for the owner once the application is declined or withdrawn. */
  profileSnapshot: RequiredProfileFacts.or('null'),
  /** The sort key of the applicant list: the snapshot's income, if it was in the listing's currency. */
  comparableIncome: 'number | null',
  documents: AttachedDocument.array(),
  declineReason: "'not_selected' | 'listing_closed' | null",
  submittedAt: Instant.or('null'),
  viewedAt: Instant.or('null'),
  shortlistedAt: Instant.or('null'),
  offeredAt: Instant.or('null'),
  /** When the application was declined, withdrawn or leased. */
  closedAt: Instant.or('null'),
  createdAt: Instant,
  updatedAt: Instant,
});
export type Application = typeof Application.infer;

/** The owner's private note. `id` is the application's id. */
export const ApplicationNote = type({ id: Id, text: createTextSchema(0, 2000) });
export type ApplicationNote = typeof ApplicationNote.infer;
