import { contract, getErrorCode, type ApiClient } from '@rental/contract';
import { createClient, createRenter, createVerifier, type TestUser } from './factories/accounts.ts';
import { createVerifiedProfessional, type TestProfessional } from './factories/verifications.ts';

const CALLERS = ['anonymous', 'otherRenter', 'otherProfessional', 'verifier', 'renter', 'professional'] as const;
const DENIAL_CODES = ['UNAUTHORIZED', 'FORBIDDEN', 'NOT_FOUND', 'CODE_INVALID'];

type Caller = (typeof CALLERS)[number];

export const EVERYONE: Caller[] = [...CALLERS];
export const ALL_RENTERS: Caller[] = ['renter', 'otherRenter'];
export const ALL_PROFESSIONALS: Caller[] = ['professional', 'otherProfessional'];
export const ALL_USERS: Caller[] = [...ALL_RENTERS, ...ALL_PROFESSIONALS, 'verifier'];

/** The two users whose records the request is about. The `other` callers have no relation to them. */
export interface Parties {
  renter: TestUser;
  professional: TestProfessional;
}

interface AccessRule {
  allowed: Caller[];
  /** Replaces the default of a new renter and a new verified professional. */
  createParties?(): Promise<Parties>;
  /** Creates the records that the route needs. It runs again, with new parties, after each allowed call. */
  createInput?(parties: Parties): unknown;
}

async function createDefaultParties(): Promise<Parties> {
  const [renter, professional] = await Promise.all([createRenter(), createVerifiedProfessional()]);
  return { renter, professional };
}

/** Calls every route of `area` as each role and as unrelated users, and fails if `rules` lacks a route. */
export function describeRouteAccess(area: keyof typeof contract, rules: Record<string, AccessRule>): void {
  let unrelatedClients: Record<Exclude<Caller, keyof Parties>, ApiClient>;

  beforeAll(async () => {
    unrelatedClients = {
      anonymous: createClient(),
      otherRenter: (await createRenter()).api,
      otherProfessional: (await createVerifiedProfessional()).api,
      verifier: (await createVerifier()).api,
    };
  });

  async function prepareRequest(routeName: string, rule: AccessRule): Promise<(caller: Caller) => Promise<unknown>> {
    const parties = await (rule.createParties ?? createDefaultParties)();
    const input = await rule.createInput?.(parties);
    const clients = { ...unrelatedClients, renter: parties.renter.api, professional: parties.professional.api };
    return (caller) => Reflect.get(clients[caller][area], routeName)(input);
  }

  async function findAllowedCallers(routeName: string, rule: AccessRule): Promise<Set<Caller>> {
    const allowedCallers = new Set<Caller>();
    let sendRequest: ((caller: Caller) => Promise<unknown>) | undefined;
    for (const caller of CALLERS) {
      sendRequest ??= await prepareRequest(routeName, rule);
      try {
        await sendRequest(caller);
        allowedCallers.add(caller);
        sendRequest = undefined;
      } catch (error) {
        if (!DENIAL_CODES.includes(getErrorCode(error) ?? '')) {
          throw new Error(`${routeName} failed for ${caller} with an error that is not a denial`, { cause: error });
        }
      }
    }
    return allowedCallers;
  }

  test(`every ${area} route has an access rule`, () => {
    expect(new Set(Object.keys(rules))).toEqual(new Set(Object.keys(contract[area])));
  });

  test.each(Object.entries(rules))(`${area}.%s serves only its allowed callers`, async (routeName, rule) => {
    expect(await findAllowedCallers(routeName, rule)).toEqual(new Set(rule.allowed));
  });
}
