import type { CollectionName, CollectionRecord } from '@rental/contract';
import type { TestUser } from './factories/accounts.ts';

/** Returns the records of `collection` that a full sync gives `user`. */
export async function pullRecords<Name extends CollectionName>(
  user: TestUser,
  collection: Name,
): Promise<CollectionRecord<Name>[]> {
  let page = await user.api.sync.pull({});
  const changes = [...page.changes];
  while (page.hasMore) {
    page = await user.api.sync.pull({ cursor: page.cursor });
    changes.push(...page.changes);
  }
  // The server has validated each record against its collection's schema.
  return changes.flatMap((change) =>
    change.collection === collection && change.record ? [change.record as CollectionRecord<Name>] : [],
  );
}
