import { publicApi } from './modules/accounts/authorize.ts';
import * as accounts from './modules/accounts/router.ts';
import * as applications from './modules/applications/router.ts';
import * as cities from './modules/cities/router.ts';
import * as conversations from './modules/conversations/router.ts';
import * as documents from './modules/documents/router.ts';
import * as imports from './modules/imports/router.ts';
import * as inspections from './modules/inspections/router.ts';
import * as invitations from './modules/invitations/router.ts';
import * as leases from './modules/leases/router.ts';
import * as listings from './modules/listings/router.ts';
import * as matches from './modules/matches/router.ts';
import * as moderation from './modules/moderation/router.ts';
import * as notifications from './modules/notifications/router.ts';
import * as privacy from './modules/privacy/router.ts';
import * as profiles from './modules/profiles/router.ts';
import * as sync from './modules/sync/router.ts';
import * as tenancies from './modules/tenancies/router.ts';
import * as verifications from './modules/verifications/router.ts';
import * as viewings from './modules/viewings/router.ts';

export const router = publicApi.router({
  accounts: accounts.router,
  applications: applications.router,
  cities: cities.router,
  conversations: conversations.router,
  documents: documents.router,
  imports: imports.router,
  inspections: inspections.router,
  invitations: invitations.router,
  leases: leases.router,
  listings: listings.router,
  matches: matches.router,
  moderation: moderation.router,
  notifications: notifications.router,
  privacy: privacy.router,
  profiles: profiles.router,
  sync: sync.router,
  tenancies: tenancies.router,
  verifications: verifications.router,
  viewings: viewings.router,
});
