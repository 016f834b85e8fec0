import type { CollectionName } from '@rental/contract';

export interface Tables {
  recordIdClaim: { userId: string; recordId: string; inputHash: string };
  syncEpoch: { epoch: string };
  syncCounter: { userId: string; version: number };
  syncChange: { userId: string; collection: CollectionName; recordId: string; version: number };
}
