import type { CollectionName, CollectionRecord } from '@rental/contract';
import type { Database } from './infrastructure/database/connection.ts';
import * as accounts from './modules/accounts/sync.ts';
import * as applications from './modules/applications/sync.ts';
import * as conversations from './modules/conversations/sync.ts';
import * as documents from './modules/documents/sync.ts';
import * as inspections from './modules/inspections/sync.ts';
import * as invitations from './modules/invitations/sync.ts';
import * as leases from './modules/leases/sync.ts';
import * as listings from './modules/listings/sync.ts';
import * as matches from './modules/matches/sync.ts';
import * as notifications from './modules/notifications/sync.ts';
import * as profiles from './modules/profiles/sync.ts';
import * as tenancies from './modules/tenancies/sync.ts';
import * as verifications from './modules/verifications/sync.ts';
import * as viewings from './modules/viewings/sync.ts';

type Loaders = {
  [Name in CollectionName]: (database: Database, userId: string, ids: string[]) => Promise<CollectionRecord<Name>[]>;
};

/** For each collection, loads those of the records in `ids` that `userId` syncs. `ids` is never empty. */
export const loaders: Loaders = {
  ...accounts.loaders,
  ...applications.loaders,
  ...conversations.loaders,
  ...documents.loaders,
  ...inspections.loaders,
  ...invitations.loaders,
  ...leases.loaders,
  ...listings.loaders,
  ...matches.loaders,
  ...notifications.loaders,
  ...profiles.loaders,
  ...tenancies.loaders,
  ...verifications.loaders,
  ...viewings.loaders,
};
