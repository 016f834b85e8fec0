import type { ProfileFacts } from './schemas.ts';

const CORE_PROFILE_FIELDS = [
  'legalName',
  'dob',
  'phone',
  'currentAddress',
  'employer',
  'monthlyIncome',
  'occupants',
  'pets',
  'bio',
] as const;
export type CoreProfileField = (typeof CORE_PROFILE_FIELDS)[number];
export type CoreProfileValues = { [Field in CoreProfileField]?: ProfileFacts[Field] | null };

/** "No pets" and an income of 0 are answers, so only null and blank text count as missing. */
export function findMissingProfileFields(facts: CoreProfileValues): CoreProfileField[] {
  return CORE_PROFILE_FIELDS.filter((field) => String(facts[field] ?? '').trim() === '');
}

/** Returns the whole percentage of the core fields that are filled. */
export function calculateCompleteness(facts: ProfileFacts): number {
  return Math.round(100 * (1 - findMissingProfileFields(facts).length / CORE_PROFILE_FIELDS.length));
}
