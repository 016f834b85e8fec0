import type { CollectionName } from '@rental/contract';

export interface Tables {
  syncEpoch: { epoch: string };
  syncCounter: { userId: string; version: number };
  syncChange: { userId: string; collection: CollectionName; recordId: string; version: number };
}
