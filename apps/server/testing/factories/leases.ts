import { randomUUID } from 'node:crypto';
import type { Application } from '@rental/domain/applications';
import {
  createSuggestedRenewal,
  type Lease,
  type LeaseTemplate,
  type OfferFields,
  type SigningFields,
} from '@rental/domain/leases';
import type { TestUser } from './accounts.ts';
import { createApplicationScenario, type ApplicationScenario, type ScenarioOptions } from './applications.ts';

const SIGNATURE_PATH = 'M80 170L130 60L150 175L205 105L230 165L290 110L315 160L380 120L410 155L520 115M110 195L470 180';

export interface LeaseScenarioOptions extends ScenarioOptions {
  offer?: Partial<OfferFields>;
}

export interface LeaseScenario extends ApplicationScenario {
  lease: Lease;
}

export function buildOffer(overrides?: Partial<OfferFields>): OfferFields {
  return {
    startDate: '2027-02-01',
    endDate: '2028-01-31',
    rent: 140_000,
    dueDay: 1,
    deposit: 280_000,
    additionalTerms: '',
    templateId: null,
    defaultTemplateLanguage: 'en',
    ...overrides,
  };
}

export function createSentLease(
  owner: TestUser,
  application: Application,
  offer?: Partial<OfferFields>,
): Promise<Lease> {
  return owner.api.leases.send({ id: randomUUID(), applicationId: application.id, offer: buildOffer(offer) });
}

export function createRenewal(owner: TestUser, lease: Lease, overrides?: Partial<OfferFields>): Promise<Lease> {
  const offer = { ...createSuggestedRenewal(lease, lease.startDate), ...overrides };
  return owner.api.leases.renew({ id: randomUUID(), previousLeaseId: lease.id, offer });
}

export async function createTemplate(owner: TestUser, overrides?: Partial<LeaseTemplate>): Promise<LeaseTemplate> {
  const text = 'Die Miete beträgt {{rent}} ab dem {{startDate}}.';
  const template = { id: randomUUID(), name: 'Mietvertrag', locale: 'de', text, ...overrides };
  await owner.api.leases.saveTemplate(template);
  return template;
}

export function signLease(
  signer: TestUser,
  { id, textHash }: Lease,
  overrides?: Partial<SigningFields>,
): Promise<Lease> {
  const signature = { name: signer.displayName, path: SIGNATURE_PATH, timeZone: 'Europe/Berlin', hasConsented: true };
  return signer.api.leases.sign({ id, textHash, ...signature, ...overrides });
}

/** Creates a listing, an application, and a lease that nobody has signed yet. */
export async function createLeaseScenario(options: LeaseScenarioOptions = {}): Promise<LeaseScenario> {
  const scenario = await createApplicationScenario(options);
  return { ...scenario, lease: await createSentLease(scenario.professional, scenario.application, options.offer) };
}
