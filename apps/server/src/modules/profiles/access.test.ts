import { buildProfileFacts } from '@rental/server/testing/factories/profiles';
import { ALL_RENTERS, describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('profiles', { save: { allowed: ALL_RENTERS, createInput: () => buildProfileFacts() } });
