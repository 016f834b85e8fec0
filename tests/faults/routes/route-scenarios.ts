import { getOpenAPIMeta } from '@orpc/openapi';
import { contract } from '@rental/contract';
import { createRenter, createVerifier } from '@rental/server/testing/factories/accounts';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';

// Stays below the limits on an account's templates, uploads and messages.
const MAX_PARTY_USE_COUNT = 20;

/** The access tables already build a valid input for every route, so this collects them instead of running them. */
function loadAccessRules() {
  const moduleName = '@rental/server/testing/route-access';
  const rulesByArea = {};
  jest.doMock(moduleName, () => ({
    ...jest.requireActual(moduleName),
    describeRouteAccess: (area, rules) => (rulesByArea[area] = rules),
  }));
  for (const area of Object.keys(contract)) {
    jest.requireActual(`../../../apps/server/src/modules/${area}/access.test.ts`);
  }
  return rulesByArea;
}

const accessRules = loadAccessRules();
let sharedParties;
let partyUseCount = 0;
let verifier;

export const routeNames = Object.entries(contract).flatMap(([area, routes]) =>
  Object.keys(routes).map((name) => `${area}.${name}`),
);

export const commandNames = routeNames.filter((routeName) => {
  const [area, name] = routeName.split('.');
  return getOpenAPIMeta(contract[area][name]).method !== 'GET';
});

async function createDefaultParties() {
  const [renter, professional] = await Promise.all([createRenter(), createVerifiedProfessional()]);
  return { renter, professional };
}

async function getSharedParties() {
  if (partyUseCount % MAX_PARTY_USE_COUNT === 0) {
    sharedParties = await createDefaultParties();
  }
  partyUseCount += 1;
  return sharedParties;
}

async function getParties(area, name) {
  // These areas end the renter's session and use up the renter's codes.
  if (area === 'accounts' || area === 'privacy') {
    return { ...(await getSharedParties()), renter: await createRenter() };
  }
  return name === 'revokeVerification' ? createDefaultParties() : getSharedParties();
}

/** Creates the records that a route needs, and returns a valid input and a caller who may send it. */
export async function createRouteScenario(routeName) {
  const [area, name] = routeName.split('.');
  const { allowed, createInput, createParties = () => getParties(area, name) } = accessRules[area][name];
  const parties = await createParties();
  verifier ??= await createVerifier();
  const callerName = ['renter', 'professional'].find((partyName) => allowed.includes(partyName));
  return { parties, caller: parties[callerName] ?? verifier, input: await createInput?.(parties) };
}
