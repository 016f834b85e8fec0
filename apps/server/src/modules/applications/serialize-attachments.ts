import type { AttachedDocument } from '@rental/domain/applications';

/** Returns the value of the `documents` column. */
export function serializeAttachments(documents: AttachedDocument[]): string {
  return JSON.stringify(documents.map(({ id, name, category }) => ({ id, name, category })));
}
