import { getTestServer } from '@rental/server/testing/test-server';
import { waitUntil } from '@rental/server/testing/wait-until';
import * as fc from 'fast-check';

const PROCESS_COUNT = 2;
const KILL_COUNT_PER_PROCESS = 10;

const deployment = getTestServer();

/** A process that loses its database connection while it starts exits, and a supervisor would start it again. */
async function startProcess(counts) {
  const previousCutCount = counts.cuts;
  try {
    return await deployment.startProcess();
  } catch (error) {
    if (counts.cuts === previousCutCount) {
      throw error;
    }
    return startProcess(counts);
  }
}

/** Waits until `server` has received `writeCount` more writes and is working on one. */
async function waitUntilBusy(server, writeCount: number) {
  const { traffic, child } = server;
  const targetCount = traffic.writeCount + writeCount;
  await waitUntil('the process is working on a write', () => {
    if (child.exitCode !== null) {
      const fatalLines = deployment.logLines.filter((line) => line.includes('Uncaught exception'));
      throw new Error(`The process exited by itself with code ${child.exitCode}: ${fatalLines.join('\n')}`);
    }
    return traffic.writeCount >= targetCount && traffic.pendingWriteCount > 0;
  });
}

async function cutAndKillRepeatedly(seed: number, counts) {
  const writeCount = fc.integer({ min: 10, max: 60 });
  const plan = fc.record({ writesBeforeCut: writeCount, writesBeforeKill: writeCount });
  let server = await startProcess(counts);
  for (const { writesBeforeCut, writesBeforeKill } of await fc.sample(fc.noBias(plan), {
    seed,
    numRuns: KILL_COUNT_PER_PROCESS,
  })) {
    await waitUntilBusy(server, writesBeforeCut);
    counts.cuts += 1;
    const connectionCount = await deployment.cutConnections();
    counts.cutConnections += connectionCount;

    await waitUntilBusy(server, writesBeforeKill);
    await server.stop('SIGKILL');
    counts.kills += 1;
    server = await startProcess(counts);
  }
}

/** Starts the processes, cuts their database connections and kills them at seeded points, and leaves them running. */
export async function injectFaults() {
  const counts = { kills: 0, cuts: 0, cutConnections: 0 };
  await Promise.all(Array.from({ length: PROCESS_COUNT }, (_, index) => cutAndKillRepeatedly(index, counts)));
  return counts;
}
