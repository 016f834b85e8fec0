import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import type { Application } from '@rental/domain/applications';
import type { Listing, ListingFields } from '@rental/domain/listings';
import { createRenter, type TestUser } from './accounts.ts';
import { createActiveListing } from './listings.ts';
import { prepareRenter, type ReadyRenter } from './profiles.ts';
import { createVerifiedProfessional, type TestProfessional } from './verifications.ts';

type ApplicationInput = ApiInputs['applications']['submit'];

/** A party that is left out is created. */
export interface ScenarioOptions {
  renter?: TestUser;
  professional?: TestProfessional;
  listing?: Partial<ListingFields>;
}

export interface ApplicationScenario {
  renter: ReadyRenter;
  professional: TestProfessional;
  listing: Listing;
  application: Application;
}

export function buildApplicationInput(
  { facts, documentIds }: ReadyRenter,
  listing: Listing,
  overrides?: Partial<ApplicationInput>,
): ApplicationInput {
  return {
    ...facts,
    id: randomUUID(),
    listingId: listing.id,
    moveIn: listing.availableFrom,
    documentIds,
    ...overrides,
  };
}

export function createSubmittedApplication(
  renter: ReadyRenter,
  listing: Listing,
  overrides?: Partial<ApplicationInput>,
): Promise<Application> {
  return renter.api.applications.submit(buildApplicationInput(renter, listing, overrides));
}

/** Creates a listing with one submitted application. */
export async function createApplicationScenario(options: ScenarioOptions = {}): Promise<ApplicationScenario> {
  const renter = await prepareRenter(options.renter ?? (await createRenter()));
  const professional = options.professional ?? (await createVerifiedProfessional());
  const listing = await createActiveListing(professional, options.listing);
  return { renter, professional, listing, application: await createSubmittedApplication(renter, listing) };
}
