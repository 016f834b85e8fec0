import type { ListingSummary } from '@rental/domain/listings';
import type { PreferenceFields } from '@rental/domain/matches';
import { createRenter, type TestUser } from './accounts.ts';
import { cityIds } from './listings.ts';

/** The defaults match those of `buildListingFields`. */
export function buildPreferenceFields(overrides: Partial<PreferenceFields> = {}): PreferenceFields {
  return {
    cityId: cityIds.berlin,
    maxRent: 150_000,
    currency: 'EUR',
    minBeds: 2,
    moveIn: '2027-02-01',
    pets: false,
    furnished: 'any',
    isDiscoverable: false,
    ...overrides,
  };
}

export async function createRenterWithPreference(overrides?: Partial<PreferenceFields>): Promise<TestUser> {
  const renter = await createRenter();
  await renter.api.matches.savePreference(buildPreferenceFields(overrides));
  return renter;
}

export async function listAllMatches(renter: TestUser, cursor?: string): Promise<ListingSummary[]> {
  const { listings, nextCursor } = await renter.api.matches.list({ cursor });
  return nextCursor ? [...listings, ...(await listAllMatches(renter, nextCursor))] : listings;
}
