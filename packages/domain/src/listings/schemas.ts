import { City, CityId } from '../cities/index.ts';
import {
  Amount,
  CalendarDate,
  createTextSchema,
  CurrencyCode,
  Id,
  Instant,
  PositiveAmount,
  type,
} from '../values/index.ts';

export const MAX_PHOTO_COUNT = 20;
export const MAX_FEE_COUNT = 10;
const MAX_ROOM_COUNT = 20;

export const LISTING_STATUSES = ['draft', 'active', 'let', 'archived'] as const;
export const ListingStatus = type.enumerated(...LISTING_STATUSES);
export type ListingStatus = typeof ListingStatus.infer;

export const AMENITIES = [
  'balcony',
  'garden',
  'parking',
  'bike_storage',
  'dishwasher',
  'air_conditioning',
  'heating',
  'internet',
  'storage',
  'gym',
  'concierge',
  'step_free',
] as const;
export type Amenity = (typeof AMENITIES)[number];

export const LAUNDRY_OPTIONS = ['in_unit', 'shared', 'none'] as const;

export const BedCount = type('number.integer >= 0').atMost(MAX_ROOM_COUNT);

export const PHOTO_SIZES = ['thumbnail', 'card', 'full'] as const;
export const PhotoSize = type.enumerated(...PHOTO_SIZES);
export type PhotoSize = typeof PhotoSize.infer;

export const Fee = type({
  label: createTextSchema(1, 60),
  amount: PositiveAmount,
  frequency: "'monthly' | 'one_time'",
});
export type Fee = typeof Fee.infer;

const Building = type({
  yearBuilt: '1000 <= number.integer <= 2100 | null',
  floors: '1 <= number.integer <= 200 | null',
  lift: 'boolean',
  laundry: type.enumerated(...LAUNDRY_OPTIONS),
});
export type Building = typeof Building.infer;

/** What the owner edits. The form and the API both validate with this schema. */
export const ListingFields = type({
  title: createTextSchema(1, 120),
  description: createTextSchema(0, 5000),
  cityId: CityId,
  district: createTextSchema(0, 120),
  addressLine: createTextSchema(1, 200),
  rent: PositiveAmount,
  currency: CurrencyCode,
  deposit: Amount,
  fees: Fee.array().atMostLength(MAX_FEE_COUNT),
  beds: BedCount,
  baths: type('number >= 0').atMost(MAX_ROOM_COUNT),
  sizeM2: '0 < number <= 100000 | null',
  furnished: 'boolean',
  petsAllowed: 'boolean',
  availableFrom: CalendarDate,
  amenities: type
    .enumerated(...AMENITIES)
    .array()
    .atMostLength(AMENITIES.length),
  building: Building,
  photoIds: Id.array().atMostLength(MAX_PHOTO_COUNT),
});
export type ListingFields = typeof ListingFields.infer;

export const Listing = ListingFields.merge({
  id: Id,
  ownerId: Id,
  ownerName: 'string',
  isOwnerVerified: 'boolean',
  status: ListingStatus,
  /** True while the listing is archived only because its owner was revoked or suspended. */
  wasAutoArchived: 'boolean',
  city: City,
  coverThumbhash: 'string | null',
  publishedAt: Instant.or('null'),
  updatedAt: Instant,
});
export type Listing = typeof Listing.infer;

/** What a listing card shows. */
export const ListingSummary = type({
  id: 'string',
  title: 'string',
  rent: 'number',
  currency: 'string',
  beds: 'number',
  baths: 'number',
  sizeM2: 'number | null',
  district: 'string',
  cityName: 'string',
  country: 'string',
  availableFrom: 'string',
  coverPhotoId: 'string | null',
  coverThumbhash: 'string | null',
});
export type ListingSummary = typeof ListingSummary.infer;

/** For a renter who saved the listing or was invited. `summary` is null once it is gone. */
export const ListingPreview = type({
  id: Id,
  title: 'string',
  status: ListingStatus,
  summary: ListingSummary.or('null'),
});
export type ListingPreview = typeof ListingPreview.infer;
