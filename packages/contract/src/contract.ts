import type { InferRouterContractInputs, InferRouterContractOutputs } from '@orpc/contract';
import * as accounts from './accounts.ts';
import * as applications from './applications.ts';
import * as cities from './cities.ts';
import * as conversations from './conversations.ts';
import * as documents from './documents.ts';
import * as imports from './imports.ts';
import * as inspections from './inspections.ts';
import * as invitations from './invitations.ts';
import * as leases from './leases.ts';
import * as listings from './listings.ts';
import * as matches from './matches.ts';
import * as moderation from './moderation.ts';
import * as notifications from './notifications.ts';
import * as privacy from './privacy.ts';
import * as profiles from './profiles.ts';
import * as sync from './sync.ts';
import * as tenancies from './tenancies.ts';
import * as verifications from './verifications.ts';
import * as viewings from './viewings.ts';

export const API_PREFIX = '/api';

export const contract = {
  accounts: accounts.routes,
  applications: applications.routes,
  cities: cities.routes,
  conversations: conversations.routes,
  documents: documents.routes,
  imports: imports.routes,
  inspections: inspections.routes,
  invitations: invitations.routes,
  leases: leases.routes,
  listings: listings.routes,
  matches: matches.routes,
  moderation: moderation.routes,
  notifications: notifications.routes,
  privacy: privacy.routes,
  profiles: profiles.routes,
  sync: sync.routes,
  tenancies: tenancies.routes,
  verifications: verifications.routes,
  viewings: viewings.routes,
};

export type ApiInputs = InferRouterContractInputs<typeof contract>;
export type ApiOutputs = InferRouterContractOutputs<typeof contract>;
