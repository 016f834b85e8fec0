import { randomUUID } from 'node:crypto';
import type { AppContext } from '../infrastructure/context.ts';

/** Makes every phone discard its synced records at its next pull, and pull them again. Outboxes are kept. */
export async function resetSyncEpoch({ database }: AppContext): Promise<void> {
  await database.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute();
}
