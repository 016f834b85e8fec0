import { errorStatuses, getErrorCode } from '@rental/contract';
import { createVerifier } from '@rental/server/testing/factories/accounts';
import { signLease } from '@rental/server/testing/factories/leases';
import { createReadyRenter } from '@rental/server/testing/factories/profiles';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { getTestServer } from '@rental/server/testing/test-server';
import * as fc from 'fast-check';
import { createListingWithLease, listCoreCommands } from './core-commands.ts';
import { listTenancyCommands } from './tenancy-commands.ts';
import { listViewingCommands } from './viewing-commands.ts';

const STEP_COUNT = 260;
const REFUSAL_STATUSES = [403, 409, 422];

jest.setTimeout(600_000);

/** Applies the user's new changes to `user.records`, as a phone does. */
async function pullIncrementally(user) {
  const { changes, cursor, hasMore } = await user.api.sync.pull({ cursor: user.cursor, pageSize: 2 });
  for (const { collection, id, record } of changes) {
    user.records[`${collection}/${id}`] = record ?? undefined;
  }
  user.cursor = cursor;
  return hasMore ? pullIncrementally(user) : user.records;
}

/**
 * Each command is `name: [argumentLists, run]`. A step runs one command with one of its argument lists.
 * `stepIndex` supplies values that differ from those of every earlier step.
 */
function listCommands(actors, stepIndex) {
  return {
    ...listCoreCommands(actors, stepIndex),
    ...listTenancyCommands(actors, stepIndex),
    ...listViewingCommands(actors),
    runJobs: [[[]], getTestServer().runQueuedJobs],
  };
}

async function createActors() {
  const renters = await Promise.all([createReadyRenter(), createReadyRenter()]);
  const professionals = await Promise.all([createVerifiedProfessional(), createVerifiedProfessional()]);
  const users = [...renters, ...professionals].map((user) => Object.assign(user, { records: {} }));
  await createTenancy({ renter: renters[1], professional: professionals[1] });
  await signLease(renters[0], await createListingWithLease(professionals[0], renters[0]));
  await Promise.all(users.map(pullIncrementally));
  return { renters, professionals, users, verifier: await createVerifier() };
}

/** Runs one of the three possible commands that `history` holds least often. */
async function runRandomCommand(commands, [commandChoice, argumentChoice], history) {
  const countAttempts = (name) => history.filter((step) => step.name === name).length;
  const possibleCommands = Object.entries(commands)
    .filter(([, [argumentLists]]) => argumentLists.length > 0)
    .sort(([left], [right]) => countAttempts(left) - countAttempts(right));
  const [name, [argumentLists, runCommand]] = possibleCommands[commandChoice % 3];
  try {
    await runCommand(...argumentLists[argumentChoice % argumentLists.length]);
    return { name, isAccepted: true };
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(errorStatuses[getErrorCode(error)])) {
      throw new Error(`${name} failed at step ${history.length}`, { cause: error });
    }
    return { name, isAccepted: false };
  }
}

test("after each of a random sequence of commands, every user's incremental sync equals a direct query", async () => {
  const actors = await createActors();
  const steps = await fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat())), { seed: 1, numRuns: STEP_COUNT });
  const history = [];

  for (const [stepIndex, choices] of steps.entries()) {
    const command = await runRandomCommand(listCommands(actors, stepIndex), choices, history);
    history.push(command);

    const records = await Promise.all(actors.users.map(pullIncrementally));
    const expectedRecords = await getTestServer().queryReadableRecords(actors.users.map(({ id }) => id));
    expect({ command, records }).toEqual({ command, records: expectedRecords });
  }

  // Record ids are random and order the arguments, so the server refuses a few other commands on each run.
  const acceptedNames = new Set(history.filter(({ isAccepted }) => isAccepted).map(({ name }) => name));
  expect(acceptedNames.size / Object.keys(listCommands(actors, 0)).length).toBeGreaterThan(0.8);
});
