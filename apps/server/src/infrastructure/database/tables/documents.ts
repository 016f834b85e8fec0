import type { Document } from '@rental/domain/documents';

export interface Tables {
  upload: { id: string; ownerId: string; createdAt: string };
  document: Document & { countsTowardQuota: boolean };
  documentGrant: {
    documentId: string;
    reason: 'application' | 'verification';
    sourceId: string;
    granteeId: string | null;
    listingTitle: string | null;
    createdAt: string;
  };
}
