import type { AppContext } from '../infrastructure/context.ts';
import { runWithAdvisoryLock } from '../infrastructure/database/advisory-lock.ts';
import { formatErrorChain } from '../infrastructure/error-chain.ts';

/** Encrypts every private file that has an older key with the current one. Returns how many it rewrote. */
export function rotateFileKey(
  { pool, privateFiles }: AppContext,
  reportProblem: (problem: string) => void,
): Promise<number> {
  return runWithAdvisoryLock(pool, 'rotate-file-key', async (lockSignal) => {
    let fileCount = 0;
    for await (const key of privateFiles.listKeys()) {
      lockSignal.throwIfAborted();
      try {
        if (await privateFiles.reencrypt(key)) {
          fileCount += 1;
        }
      } catch (error) {
        reportProblem(`Not re-encrypted: private/${key} (${formatErrorChain(error)})`);
      }
    }
    return fileCount;
  });
}
