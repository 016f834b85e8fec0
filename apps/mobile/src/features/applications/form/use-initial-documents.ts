import {
  findMissingDocumentCategories,
  MAX_ATTACHMENT_COUNT,
  REQUIRED_DOCUMENT_CATEGORIES,
  type Application,
  type RequiredDocumentCategory,
} from '@rental/domain/applications';
import type { Document } from '@rental/domain/documents';
import { queryRecords } from '../../../data/records';
import { useLocalQuery } from '../../../data/use-records';
import type { SqliteConnection } from '../../../device/sqlite';

function queryAttachedDocuments(database: SqliteConnection, application?: Application): Promise<Document[]> {
  return queryRecords(database, 'documents', { where: { id: application?.documents.map(({ id }) => id) ?? [] } });
}

async function queryLatestDocuments(
  database: SqliteConnection,
  categories: readonly RequiredDocumentCategory[],
): Promise<Document[]> {
  const queries = categories.map((category) =>
    queryRecords(database, 'documents', { where: { category }, orderBy: 'createdAt', direction: 'desc', limit: 1 }),
  );
  return (await Promise.all(queries)).flat();
}

/** The draft's documents that still exist, and the latest one of each required category that they lack. */
async function queryDraftDocuments(database: SqliteConnection, draft: Application): Promise<Document[]> {
  const documents = await queryAttachedDocuments(database, draft);
  return [...(await queryLatestDocuments(database, findMissingDocumentCategories(documents))), ...documents];
}

/** The latest document of each required category, and those of the renter's previous application. */
async function querySuggestedDocuments(database: SqliteConnection): Promise<Document[]> {
  const [previousApplication] = await queryRecords(database, 'applications', {
    orderBy: 'submittedAt',
    direction: 'desc',
    limit: 1,
  });
  const previousDocuments = await queryAttachedDocuments(database, previousApplication);
  const latestDocuments = await queryLatestDocuments(database, REQUIRED_DOCUMENT_CATEGORIES);
  const latestIds = latestDocuments.map(({ id }) => id);
  return [...latestDocuments, ...previousDocuments.filter(({ id }) => !latestIds.includes(id))];
}

/** Returns the documents that the application form starts with. */
export function useInitialDocuments(draft: Application | null): Document[] | undefined {
  const documents = useLocalQuery('documents', ['initial-attachments', draft?.id], (database) =>
    draft ? queryDraftDocuments(database, draft) : querySuggestedDocuments(database),
  );
  return documents?.slice(0, MAX_ATTACHMENT_COUNT);
}
