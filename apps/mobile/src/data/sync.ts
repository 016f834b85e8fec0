import { getErrorCode, type ApiClient } from '@rental/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { Monitoring } from '../device/monitoring';
import { isRequestError } from './connection';
import type { LocalDatabase } from './local-database';
import { getRecordsQueryKey, getStoredValueQueryKey, reloadQueries } from './query-keys';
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
    const isIncremental = !isReset && Boolean(state?.isComplete);
    const isComplete = isIncremental || !hasMore;

    await localDatabase.runTransaction(async (transaction) => {
      if (isReset) {
        await transaction.query('DELETE FROM record');
      }
      await applyChanges(transaction, changes);
      await writeStoredValue(transaction, SYNC_STATE_KEY, { cursor, isComplete } satisfies SyncState);
    });
    monitoring.addBreadcrumb({
      category: 'sync',
      message: 'completed',
      data: { changeCount: changes.length, isReset },
    });

    const changedCollections = [...new Set(changes.map((change) => change.collection))];
    const queryKeys = isIncremental ? changedCollections.map(getRecordsQueryKey) : [getRecordsQueryKey()];
    // Screens show no records until a pull from the beginning is complete, so its earlier pages reload none.
    if (isComplete) {
      await Promise.all(queryKeys.map((queryKey) => reloadQueries(queryClient, queryKey)));
    }
    if (isComplete !== state?.isComplete) {
      await reloadQueries(queryClient, getStoredValueQueryKey(SYNC_STATE_KEY));
    }
    return { hasMore };
  }

  async function pullAllPages(): Promise<boolean> {
    try {
      const { hasMore } = await pullPage();
      return hasMore ? await pullAllPages() : true;
    } catch (error) {
      monitoring.addBreadcrumb({ category: 'sync', message: 'failed', data: { errorCode: getErrorCode(error) } });
      if (!isRequestError(error)) {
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
