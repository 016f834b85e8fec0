import { PDF } from '@libpdf/core';
import type { TestUser } from './factories/accounts.ts';
import { downloadFile } from './factories/documents.ts';

export async function downloadDocument(owner: TestUser, documentId: string): Promise<Buffer> {
  const { originalUrl } = await owner.api.documents.getFileUrls({ id: documentId });
  return downloadFile(originalUrl);
}

/** Returns the text of a PDF in the Vault of `owner`. */
export async function readPdfText(owner: TestUser, documentId: string): Promise<string> {
  const pdf = await PDF.load(new Uint8Array(await downloadDocument(owner, documentId)));
  return pdf
    .getPages()
    .map((page) => page.extractText().text)
    .join('\n');
}
