import type { en } from '../en';
import type { SpanishTexts } from '../translated-texts';
import * as accounts from './accounts';
import * as applications from './applications';
import * as cities from './cities';
import * as common from './common';
import * as conversations from './conversations';
import * as documents from './documents';
import * as imports from './imports';
import * as inspections from './inspections';
import * as invitations from './invitations';
import * as leases from './leases';
import * as listings from './listings';
import * as matches from './matches';
import * as moderation from './moderation';
import * as navigation from './navigation';
import * as notifications from './notifications';
import * as privacy from './privacy';
import * as profiles from './profiles';
import * as tenancies from './tenancies';
import * as verifications from './verifications';
import * as viewings from './viewings';

export const es: SpanishTexts<typeof en> = {
  accounts: accounts.texts,
  applications: applications.texts,
  cities: cities.texts,
  common: common.texts,
  conversations: conversations.texts,
  documents: documents.texts,
  imports: imports.texts,
  inspections: inspections.texts,
  invitations: invitations.texts,
  leases: leases.texts,
  listings: listings.texts,
  matches: matches.texts,
  moderation: moderation.texts,
  navigation: navigation.texts,
  notifications: notifications.texts,
  privacy: privacy.texts,
  profiles: profiles.texts,
  tenancies: tenancies.texts,
  verifications: verifications.texts,
  viewings: viewings.texts,
  errors: {
    ...accounts.errors,
    ...applications.errors,
    ...common.errors,
    ...conversations.errors,
    ...documents.errors,
    ...imports.errors,
    ...inspections.errors,
    ...leases.errors,
    ...moderation.errors,
    ...profiles.errors,
    ...tenancies.errors,
    ...verifications.errors,
    ...viewings.errors,
  },
};
