import { collections, type ApiOutputs } from '@rental/contract';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';
import { loaders } from '../../loaders.ts';
import { findChangesAfter, getSyncState } from './queries.ts';

type SyncPage = ApiOutputs['sync']['pull'];

async function loadRecords(context: UserContext, changes: Schema['syncChange'][]): Promise<SyncPage['changes']> {
  const loadedChanges: SyncPage['changes'] = [];
  for (const [collection, collectionChanges] of Map.groupBy(changes, (change) => change.collection)) {
    const ids = collectionChanges.map((change) => change.recordId);
    const rows = await loaders[collection](context.database, context.user.id, ids);
    // The schema drops the columns that the record does not declare.
    const recordsById = new Map(rows.map((row) => [row.id, collections[collection].assert(row)]));
    loadedChanges.push(...ids.map((id) => ({ collection, id, record: recordsById.get(id) ?? null })));
  }
  return loadedChanges;
}

/** A cursor is `epoch:version`. */
export async function pullChanges(
  context: UserContext,
  { cursor = '', pageSize }: { cursor?: string; pageSize: number },
): Promise<SyncPage> {
  const { epoch, latestVersion } = await getSyncState(context.database, context.user.id);
  const [cursorEpoch, cursorVersion] = cursor.split(':');
  // A cursor that is ahead of the server comes from before a database restore.
  const isReset = cursorEpoch !== epoch || Number(cursorVersion) > latestVersion;
  const startVersion = isReset ? 0 : Number(cursorVersion);

  const changes = await findChangesAfter(context.database, context.user.id, startVersion, pageSize);
  const endVersion = changes.at(-1)?.version ?? startVersion;
  return {
    changes: await loadRecords(context, changes),
    cursor: `${epoch}:${endVersion}`,
    hasMore: changes.length === pageSize,
    isReset,
  };
}
