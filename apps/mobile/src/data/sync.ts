import { getErrorCode, type ApiClient } from '@rental/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { Monitoring } from '../device/monitoring';
import { NetworkError } from './connection';
import type { LocalDatabase } from './local-database';
import { getRecordsQueryKey, getStoredValueQueryKey } from './query-keys';
import { applyChanges } from './records';
import { readStoredValue, writeStoredValue } from './stored-values';

export const SYNC_STATE_KEY = 'sync-state';

export interface SyncState {
  cursor: string;
  /** A pull has reached the end at least once, so a record that is missing locally does not exist. */
  isComplete: boolean;
}

export interface Sync {
  /** Brings local records and screens up to date with the time of the call. Resolves to whether that succeeded. */
  pull(): Promise<boolean>;
}

interface SyncOptions {
  api: ApiClient;
  localDatabase: LocalDatabase;
  queryClient: QueryClient;
  monitoring: Monitoring;
}

export function createSync({ api, localDatabase, queryClient, monitoring }: SyncOptions): Sync {
  let runningPull = Promise.resolve(true);
  let waitingPull: Promise<boolean> | undefined;

  async function pullPage(): Promise<{ hasMore: boolean }> {
    const state = await readStoredValue<SyncState>(localDatabase, SYNC_STATE_KEY);
    const { changes, cursor, hasMore, isReset } = await api.sync.pull({ cursor: state?.cursor });
    const isComplete = !hasMore || (!isReset && Boolean(state?.isComplete));

    await localDatabase.runTransaction(async (transaction) => {
      if (isReset) {
        await transaction.query('DELETE FROM record');
      }
      await applyChanges(transaction, changes);
      await writeStoredValue(transaction, SYNC_STATE_KEY, { cursor, isComplete } satisfies SyncState);
    });

    const changedCollections = [...new Set(changes.map((change) => change.collection))];
    const queryKeys = isReset ? [getRecordsQueryKey()] : changedCollections.map(getRecordsQueryKey);
    await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
    if (isComplete !== state?.isComplete) {
      await queryClient.invalidateQueries({ queryKey: getStoredValueQueryKey(SYNC_STATE_KEY) });
    }
    return { hasMore };
  }

  async function pullAllPages(): Promise<boolean> {
    try {
      const { hasMore } = await pullPage();
      return hasMore ? await pullAllPages() : true;
    } catch (error) {
      if (!(error instanceof NetworkError) && !getErrorCode(error)) {
        monitoring.captureError(error);
      }
      return false;
    }
  }

  return {
    // A running pull may predate the caller's write, so callers share the one pull that follows it.
    pull() {
      waitingPull ??= runningPull.then(() => {
        waitingPull = undefined;
        runningPull = pullAllPages();
        return runningPull;
      });
      return waitingPull;
    },
  };
}
