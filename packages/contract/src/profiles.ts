import { Profile, ProfileFacts } from '@rental/domain/profiles';
import { defineRoute } from './define-route.ts';

export const routes = {
  save: defineRoute('PUT', '/profile').input(ProfileFacts).output(Profile),
};

export const collections = { profiles: Profile };

export const errorStatuses = { BIRTH_DATE_NOT_PAST: 422 };
