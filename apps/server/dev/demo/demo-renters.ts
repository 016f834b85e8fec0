import { randomUUID } from 'node:crypto';
import type { Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { addDays } from '@rental/domain/values';
import type { AppContext } from '../../src/infrastructure/context.ts';
import { signInDemoUser, type DemoUser, type Identity } from './demo-users.ts';
import { berlinMarket } from './markets.ts';

export interface DemoRenter extends DemoUser {
  applyTo(listing: Listing): Promise<Application>;
}

/** Creates a renter with a preference, a complete profile and the documents that an application needs. */
export async function createDemoRenter(context: AppContext, identity: Identity, today: string): Promise<DemoRenter> {
  const renter = await signInDemoUser(context, identity, 'renter');
  const { api, random } = renter;
  const { cityId, currency } = berlinMarket;
  const moveIn = addDays(today, 30);
  await api.matches.savePreference({
    cityId,
    currency,
    moveIn,
    maxRent: 170_000,
    minBeds: 1,
    pets: false,
    furnished: 'any',
    isDiscoverable: true,
  });

  const facts = {
    legalName: identity.displayName,
    dob: `${random.pickInteger(1985, 1999)}-05-17`,
    phone: `+49 171 39200${random.pickInteger(10, 99)}`,
    currentAddress: `Sonnenallee ${random.pickInteger(20, 180)}, Berlin`,
    employer: random.pickItem(['Nurse', 'Architect', 'Primary school teacher', 'Software developer']),
    monthlyIncome: random.pickInteger(36, 56) * 10_000,
    incomeCurrency: currency,
    occupants: random.pickInteger(1, 2),
    pets: false,
    bio: "I'm moving closer to work and hope to stay for several years. I cook a lot, cycle everywhere and don't smoke.",
    references: [{ name: 'Hanna Richter', relation: 'Current landlord', contact: 'hanna@example.com' }],
  };
  await api.profiles.save(facts);
  const documentIds = [await renter.createDocument('id', 'Passport'), await renter.createDocument('income', 'Payslip')];

  return {
    ...renter,
    applyTo: (listing) =>
      api.applications.submit({ ...facts, id: randomUUID(), listingId: listing.id, moveIn, documentIds }),
  };
}
