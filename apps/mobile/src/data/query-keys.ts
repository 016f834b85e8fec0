import type { QueryKey } from '@tanstack/react-query';

/** The prefix of every query that reads `collection`, or any collection if it is omitted. */
export function getRecordsQueryKey(collection?: string): QueryKey {
  return collection ? ['records', collection] : ['records'];
}

export function getStoredValueQueryKey(key: string): QueryKey {
  return ['stored-value', key];
}
