import type { RequiredProfileFacts } from '@rental/domain/profiles';
import { createRenter, type TestUser } from './accounts.ts';
import { createDocument } from './documents.ts';

/** A renter with a complete profile, an ID document and an income document. */
export interface ReadyRenter extends TestUser {
  facts: RequiredProfileFacts;
  /** The ID document, then the income document. */
  documentIds: string[];
}

export function buildProfileFacts(overrides: Partial<RequiredProfileFacts> = {}): RequiredProfileFacts {
  return {
    legalName: 'Rita Okafor',
    dob: '1994-05-17',
    phone: '+49 1512 3456789',
    currentAddress: 'Weserstraße 40, Berlin',
    employer: 'Nurse at the city hospital',
    monthlyIncome: 420_000,
    incomeCurrency: 'EUR',
    occupants: 2,
    pets: false,
    bio: 'My partner and I are moving closer to work, and hope to stay for years.',
    references: [{ name: 'Hanna Vogel', relation: 'Current landlord', contact: 'hanna@example.com' }],
    ...overrides,
  };
}

export async function prepareRenter(renter: TestUser, overrides?: Partial<RequiredProfileFacts>): Promise<ReadyRenter> {
  const facts = buildProfileFacts({ legalName: renter.displayName, ...overrides });
  await renter.api.profiles.save(facts);
  const documents = await Promise.all([
    createDocument(renter, { category: 'id', name: 'Passport' }),
    createDocument(renter, { category: 'income', name: 'Payslip' }),
  ]);
  return { ...renter, facts, documentIds: documents.map(({ id }) => id) };
}

export async function createReadyRenter(overrides: Partial<RequiredProfileFacts> = {}): Promise<ReadyRenter> {
  return prepareRenter(await createRenter(overrides.legalName), overrides);
}
