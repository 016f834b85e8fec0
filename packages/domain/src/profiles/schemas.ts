import { PersonName } from '../accounts/index.ts';
import { Amount, CalendarDate, createTextSchema, CurrencyCode, Id, type } from '../values/index.ts';
import { formatPhoneNumber } from './phone-number.ts';

export const MAX_BIO_LENGTH = 500;
export const MAX_REFERENCE_COUNT = 5;

const MAX_ADDRESS_LENGTH = 300;

const OccupantCount = type('1 <= number.integer <= 20');

function createPhoneSchema(minLength: number): ReturnType<typeof createTextSchema> {
  return createTextSchema(minLength, 40).narrow(
    (text, context) =>
      text === '' || formatPhoneNumber(text) !== undefined || context.mustBe('a phone number with its country code'),
  );
}

const Reference = type({ name: PersonName, relation: createTextSchema(1, 80), contact: createTextSchema(1, 200) });

/** What a renter enters once. Any field can still be blank or null. */
export const ProfileFacts = type({
  legalName: createTextSchema(0, 120),
  dob: CalendarDate.or('null'),
  phone: createPhoneSchema(0),
  currentAddress: createTextSchema(0, MAX_ADDRESS_LENGTH),
  employer: createTextSchema(0, 120),
  monthlyIncome: Amount.or('null'),
  incomeCurrency: CurrencyCode,
  occupants: OccupantCount.or('null'),
  pets: 'boolean | null',
  bio: createTextSchema(0, MAX_BIO_LENGTH),
  references: Reference.array().atMostLength(MAX_REFERENCE_COUNT),
});
export type ProfileFacts = typeof ProfileFacts.infer;

/** What an application requires: every core field but `employer` and `bio`. */
export const RequiredProfileFacts = ProfileFacts.merge({
  legalName: PersonName,
  dob: CalendarDate,
  phone: createPhoneSchema(1),
  currentAddress: createTextSchema(1, MAX_ADDRESS_LENGTH),
  monthlyIncome: Amount,
  occupants: OccupantCount,
  pets: 'boolean',
});
export type RequiredProfileFacts = typeof RequiredProfileFacts.infer;

/** `id` is the renter's user id. */
export const Profile = ProfileFacts.merge({ id: Id, completeness: '0 <= number.integer <= 100' });
export type Profile = typeof Profile.infer;
