import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import getPort from 'get-port';
import { writeSealCertificate } from '../src/infrastructure/seal-certificate.ts';
import { waitUntil } from './wait-until.ts';

export const COMPILE_CACHE_DIRECTORY = join(import.meta.dirname, '../../../.cache/node');
export const TEST_PUBLIC_URL = 'https://rental.example';

export interface ProductionProcess {
  url: string;
  child: ChildProcess;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The least configuration that the production entry accepts. Mail goes to a loopback port where nothing listens. */
export async function createProductionVariables(
  databaseUrl: string,
  fileDirectory: string,
): Promise<Record<string, string>> {
  const seal = writeSealCertificate(join(fileDirectory, `seal-${randomUUID()}.p12`), 'Rental Companion (test)');
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: TEST_PUBLIC_URL,
    FILE_DIRECTORY: fileDirectory,
    FILE_ENCRYPTION_KEYS: 'a'.repeat(64),
    SIGNING_SECRET: 's'.repeat(32),
    SEAL_CERTIFICATE_FILE: seal.path,
    SEAL_CERTIFICATE_PASSWORD: seal.password,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(await getPort({ host: '127.0.0.1' })),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'app@example.com',
    // Shortens each start.
    NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY,
  };
}

/** Runs the production entry on loopback, and resolves once it serves requests. */
export async function startProductionProcess(
  variables: Record<string, string>,
  stdout: 'ignore' | 'pipe' = 'ignore',
): Promise<ProductionProcess> {
  const env = { PORT: String(await getPort({ host: '127.0.0.1' })), ...variables };
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, [join(import.meta.dirname, '../src/main.ts')], {
    env: { ...env, NODE_ENV: 'production' },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exit = once(child, 'exit');

  await waitUntil('the server is ready', async () => {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode} before it was ready`);
    }
    const response = await fetch(`${url}/health`).catch(() => undefined);
    return response?.ok;
  });
  return {
    url,
    child,
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
