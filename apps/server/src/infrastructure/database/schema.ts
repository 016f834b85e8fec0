import type * as accounts from './tables/accounts.ts';
import type * as applications from './tables/applications.ts';
import type * as cities from './tables/cities.ts';
import type * as conversations from './tables/conversations.ts';
import type * as documents from './tables/documents.ts';
import type * as imports from './tables/imports.ts';
import type * as inspections from './tables/inspections.ts';
import type * as invitations from './tables/invitations.ts';
import type * as leases from './tables/leases.ts';
import type * as listings from './tables/listings.ts';
import type * as matches from './tables/matches.ts';
import type * as moderation from './tables/moderation.ts';
import type * as notifications from './tables/notifications.ts';
import type * as profiles from './tables/profiles.ts';
import type * as sync from './tables/sync.ts';
import type * as tenancies from './tables/tenancies.ts';
import type * as verifications from './tables/verifications.ts';
import type * as viewings from './tables/viewings.ts';

/** The tables that `migrations/` creates, with their names in camel case. */
export type Schema = accounts.Tables &
  applications.Tables &
  cities.Tables &
  conversations.Tables &
  documents.Tables &
  imports.Tables &
  inspections.Tables &
  invitations.Tables &
  leases.Tables &
  listings.Tables &
  matches.Tables &
  moderation.Tables &
  notifications.Tables &
  profiles.Tables &
  sync.Tables &
  tenancies.Tables &
  viewings.Tables &
  verifications.Tables;
