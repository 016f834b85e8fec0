import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createApiClient } from '@rental/contract';
import type { ProductionProcess } from '../production-process.ts';
import { getTestServer } from '../test-server.ts';
import type { TestUser } from './accounts.ts';

type Variables = Record<string, string>;

const startedProcesses: ProductionProcess[] = [];
let defaultVariables: Variables | undefined;

/** Configures the production entries for the test server's database and file directory. */
async function getVariables(overrides: Variables): Promise<Variables> {
  defaultVariables ??= await getTestServer().createProductionVariables();
  return { ...defaultVariables, ...overrides };
}

export async function runEntry(
  fileName: 'main.ts' | 'cli.ts',
  commandArguments: string[],
  variables: Variables = {},
): Promise<{ exitCode: number; stdout: string; stderr: string }> {
  const entryPath = join(import.meta.dirname, '../../src', fileName);
  const child = spawn(process.execPath, [entryPath, ...commandArguments], { env: await getVariables(variables) });
  const [[exitCode], stdout, stderr] = await Promise.all([once(child, 'exit'), text(child.stdout), text(child.stderr)]);
  return { exitCode, stdout, stderr };
}

/** Starts the production entry. Call `stopProcesses` afterwards. */
export async function startProcess(variables: Variables = {}): Promise<ProductionProcess & { logLines: string[] }> {
  const server = await getTestServer().startProductionProcess(await getVariables(variables), 'pipe');
  startedProcesses.push(server);
  const logLines: string[] = [];
  if (server.child.stdout) {
    createInterface(server.child.stdout).on('line', (line) => logLines.push(line));
  }
  return { ...server, logLines };
}

export async function stopProcesses(): Promise<void> {
  await Promise.all(startedProcesses.splice(0).map((server) => server.stop()));
}

/** Returns `user` with a client for `server`. That process has the real clock, so the session is extended. */
export async function connectUser(user: TestUser, server: ProductionProcess, headers?: Variables): Promise<TestUser> {
  const { context, fetch } = getTestServer();
  await context.database.updateTable('session').set({ accessExpiresAt: '2200-01-01T00:00:00Z' }).execute();
  const authorization = `Bearer ${user.tokens.accessToken}`;
  return { ...user, api: createApiClient({ origin: server.url, fetch, headers: { ...headers, authorization } }) };
}
