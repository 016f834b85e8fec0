import type { CollectionName, CollectionRecord } from '@rental/contract';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import type { SqliteConnection } from '../device/sqlite';
import { getRecordsQueryKey } from './query-keys';
import { countRecords, findRecord, queryRecords, type RecordQuery } from './records';
import { SYNC_STATE_KEY, type SyncState } from './sync';
import { useRuntime } from './use-runtime';
import { useStoredValue } from './use-stored-value';

const PAGE_SIZE = 50;

/** Returns false during the first sync after sign-in, and undefined while that is being read. */
export function useIsSyncComplete(): boolean | undefined {
  const syncState = useStoredValue<SyncState>(SYNC_STATE_KEY);
  return syncState === null ? false : syncState?.isComplete;
}

/**
 * Runs `read` on the local database, and again whenever `collection` changes. Like the hooks below, it
 * returns undefined while it loads, which includes the first sync after sign-in.
 */
export function useLocalQuery<Result>(
  collection: CollectionName,
  key: QueryKey,
  read: (database: SqliteConnection) => Promise<Result>,
): Result | undefined {
  const { localDatabase } = useRuntime();
  const isSyncComplete = useIsSyncComplete();
  const { data } = useQuery({
    queryKey: [...getRecordsQueryKey(collection), ...key],
    queryFn: () => read(localDatabase),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return isSyncComplete ? data : undefined;
}

export function useRecords<Name extends CollectionName>(
  collection: Name,
  query: RecordQuery<CollectionRecord<Name>> = {},
): CollectionRecord<Name>[] | undefined {
  return useLocalQuery(collection, ['list', query], (database) => queryRecords(database, collection, query));
}

/** Returns null if no record matches. */
export function useFirstRecord<Name extends CollectionName>(
  collection: Name,
  query: RecordQuery<CollectionRecord<Name>>,
): CollectionRecord<Name> | null | undefined {
  const records = useRecords(collection, { ...query, limit: 1 });
  return records && (records[0] ?? null);
}

/** Returns null if the user has no such record. Stays undefined while `id` is, so that lookups can be chained. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): CollectionRecord<Name> | null | undefined {
  const result = useLocalQuery(collection, ['one', id], async (database) => ({
    id,
    record: id === undefined ? undefined : await findRecord(database, collection, id),
  }));
  return result?.id === id ? result?.record : undefined;
}

export function useRecordCount<Name extends CollectionName>(
  collection: Name,
  where?: RecordQuery<CollectionRecord<Name>>['where'],
): number | undefined {
  return useLocalQuery(collection, ['count', where], (database) => countRecords(database, collection, where));
}

/** Reads one page at a time, unless `query` sets a limit. Pass `loadMore` to the list's `onEndReached`. */
export function usePagedRecords<Name extends CollectionName>(
  collection: Name,
  query: RecordQuery<CollectionRecord<Name>>,
): { records: CollectionRecord<Name>[] | undefined; loadMore(): void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const records = useRecords(collection, { ...query, limit: query.limit ?? limit });
  return { records, loadMore: () => setLimit((records?.length ?? 0) + PAGE_SIZE) };
}
