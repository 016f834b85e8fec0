import type pg from 'pg';

/** Waits until no other process holds `lockName`, and runs `action`. `lockSignal` aborts if the lock is lost. */
export async function runWithAdvisoryLock<Result>(
  pool: pg.Pool,
  lockName: string,
  action: (lockSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error('Connecting to DATABASE_URL failed', { cause: error });
  });
  const abortController = new AbortController();
  client.once('error', (error) => abortController.abort(error));
  try {
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [lockName]);
    return await action(abortController.signal);
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
