import type { Document, DocumentGrant } from '@rental/domain/documents';

export interface Tables {
  upload: { id: string; ownerId: string; createdAt: string };
  document: Document & { countsTowardQuota: boolean };
  documentGrant: DocumentGrant & { documentId: string; granteeId: string | null };
}
