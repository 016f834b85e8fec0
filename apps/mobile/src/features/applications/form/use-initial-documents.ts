import { findMissingDocumentCategories, type Application } from '@rental/domain/applications';
import type { Document } from '@rental/domain/documents';
import { queryRecords } from '../../../data/records';
import { useLocalQuery } from '../../../data/use-records';

/** Returns the draft's documents that still exist, and the latest one of each required category that they lack. */
export function useInitialDocuments(draft: Application | null): Document[] | undefined {
  const draftDocumentIds = draft?.documents.map(({ id }) => id) ?? [];
  return useLocalQuery('documents', ['application', draftDocumentIds], async (database) => {
    const documents = await queryRecords(database, 'documents', { where: { id: draftDocumentIds } });
    for (const category of findMissingDocumentCategories(documents)) {
      const query = { where: { category }, orderBy: 'createdAt', direction: 'desc', limit: 1 } as const;
      documents.push(...(await queryRecords(database, 'documents', query)));
    }
    return documents;
  });
}
