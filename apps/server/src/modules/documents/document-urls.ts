import type { ApiOutputs } from '@rental/contract';
import type { Document } from '@rental/domain/documents';
import type { AppContext, UserContext } from '../../infrastructure/context.ts';
import { createSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { getOwnerDocument } from './queries.ts';

export type Pages = ApiOutputs['documents']['getPages'];

export function createPages(context: AppContext, { name, pageCount }: Document, documentPath: string): Pages {
  const pageUrls = Array.from({ length: pageCount }, (_, pageIndex) =>
    createSignedUrl(context, 'GET', `${documentPath}/pages/${pageIndex}`),
  );
  return { name, pageUrls };
}

export async function getPages(context: UserContext, documentId: string): Promise<Pages> {
  const document = await getOwnerDocument(context.database, documentId, context.user.id);
  return createPages(context, document, `/files/documents/${document.id}`);
}

export async function getFileUrls(
  context: UserContext,
  documentId: string,
): Promise<ApiOutputs['documents']['getFileUrls']> {
  const document = await getOwnerDocument(context.database, documentId, context.user.id);
  return {
    originalUrl: createSignedUrl(context, 'GET', `/files/documents/${document.id}/original`),
    thumbnailUrl: createSignedUrl(context, 'GET', `/files/documents/${document.id}/thumbnail`),
  };
}
