import type { CollectionName, CollectionRecord } from '@rental/contract';
import type { Database } from '../../infrastructure/database/connection.ts';
import * as accounts from '../accounts/sync.ts';
import * as applications from '../applications/sync.ts';
import * as conversations from '../conversations/sync.ts';
import * as documents from '../documents/sync.ts';
import * as imports from '../imports/sync.ts';
import * as inspections from '../inspections/sync.ts';
import * as invitations from '../invitations/sync.ts';
import * as leases from '../leases/sync.ts';
import * as listings from '../listings/sync.ts';
import * as matches from '../matches/sync.ts';
import * as moderation from '../moderation/sync.ts';
import * as notifications from '../notifications/sync.ts';
import * as privacy from '../privacy/sync.ts';
import * as profiles from '../profiles/sync.ts';
import * as tenancies from '../tenancies/sync.ts';
import * as verifications from '../verifications/sync.ts';
import * as viewings from '../viewings/sync.ts';

type Loaders = {
  [Name in CollectionName]: (database: Database, userId: string, ids: string[]) => Promise<CollectionRecord<Name>[]>;
};

/** For each collection, loads those of the records in `ids` that `userId` syncs. `ids` is never empty. */
export const loaders: Loaders = {
  ...accounts.loaders,
  ...applications.loaders,
  ...conversations.loaders,
  ...documents.loaders,
  ...imports.loaders,
  ...inspections.loaders,
  ...invitations.loaders,
  ...leases.loaders,
  ...listings.loaders,
  ...matches.loaders,
  ...moderation.loaders,
  ...notifications.loaders,
  ...privacy.loaders,
  ...profiles.loaders,
  ...tenancies.loaders,
  ...verifications.loaders,
  ...viewings.loaders,
};
