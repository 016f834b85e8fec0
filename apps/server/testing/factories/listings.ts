import { randomUUID } from 'node:crypto';
import type { Listing, ListingFields } from '@rental/domain/listings';
import type { TestUser } from './accounts.ts';
import { createImage, uploadContent } from './documents.ts';

export const cityIds = { auckland: 2193733, berlin: 2950159, lisbon: 2267057, munich: 2867714, toronto: 6167865 };

export function buildListingFields(overrides: Partial<ListingFields> = {}): ListingFields {
  return {
    title: 'Bright flat by the canal',
    description: 'South-facing, with oak floors.',
    cityId: cityIds.berlin,
    district: 'Kreuzberg',
    addressLine: 'Paul-Lincke-Ufer 12',
    rent: 140_000,
    currency: 'EUR',
    deposit: 280_000,
    fees: [],
    beds: 2,
    baths: 1,
    sizeM2: 68,
    furnished: false,
    petsAllowed: true,
    availableFrom: '2027-02-01',
    amenities: ['balcony'],
    building: { yearBuilt: 1908, floors: 5, lift: false, laundry: 'in_unit' },
    photoIds: [],
    ...overrides,
  };
}

export function createDraftListing(owner: TestUser, overrides?: Partial<ListingFields>): Promise<Listing> {
  return owner.api.listings.create({ id: randomUUID(), ...buildListingFields(overrides) });
}

export async function createActiveListing(owner: TestUser, overrides?: Partial<ListingFields>): Promise<Listing> {
  const { id } = await createDraftListing(owner, overrides);
  return owner.api.listings.publish({ id });
}

/** Returns the photo's id. */
export async function createPhoto(owner: TestUser, content?: Uint8Array): Promise<string> {
  const id = await uploadContent(owner, content ?? (await createImage()));
  await owner.api.listings.confirmPhoto({ id });
  return id;
}
