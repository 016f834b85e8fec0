import * as accounts from './accounts.ts';
import * as applications from './applications.ts';
import * as conversations from './conversations.ts';
import * as documents from './documents.ts';
import * as inspections from './inspections.ts';
import * as invitations from './invitations.ts';
import * as leases from './leases.ts';
import * as listings from './listings.ts';
import * as matches from './matches.ts';
import * as notifications from './notifications.ts';
import * as profiles from './profiles.ts';
import * as tenancies from './tenancies.ts';
import * as verifications from './verifications.ts';
import * as viewings from './viewings.ts';

/** The schema of each collection that sync copies to the phone. */
export const collections = {
  ...accounts.collections,
  ...applications.collections,
  ...conversations.collections,
  ...documents.collections,
  ...inspections.collections,
  ...invitations.collections,
  ...leases.collections,
  ...listings.collections,
  ...matches.collections,
  ...notifications.collections,
  ...profiles.collections,
  ...tenancies.collections,
  ...verifications.collections,
  ...viewings.collections,
};

export type CollectionName = keyof typeof collections;
export type CollectionRecord<Name extends CollectionName> = (typeof collections)[Name]['infer'];
