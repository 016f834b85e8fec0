import { randomUUID } from 'node:crypto';
import type { Document, DocumentCategory } from '@rental/domain/documents';
import { getTestServer } from '../test-server.ts';
import type { TestUser } from './accounts.ts';

export function createImage(width = 60, height = 40): Promise<Buffer> {
  const image = getTestServer().sharp({ create: { width, height, channels: 3, background: '#7a9e9f' } });
  return image.jpeg().toBuffer();
}

/** Requests a URL that is relative to the server, as the API returns them. */
export function fetchPath(path: string, init?: RequestInit): Promise<Response> {
  const { url, fetch } = getTestServer();
  return fetch(url + path, init);
}

/** Uploads `content` without confirming it, and returns the upload's id. */
export async function uploadContent(owner: TestUser, content: Uint8Array): Promise<string> {
  const id = randomUUID();
  const { url } = await owner.api.documents.createUpload({ id });
  const response = await fetchPath(url, { method: 'PUT', body: Buffer.from(content) });
  if (!response.ok) {
    throw new Error(`The upload failed with status ${response.status}: ${await response.text()}`);
  }
  return id;
}

export async function createDocument(
  owner: TestUser,
  options: { category?: DocumentCategory; name?: string; content?: Uint8Array } = {},
): Promise<Document> {
  const { category = 'other', name = 'Scan', content = await createImage() } = options;
  return owner.api.documents.confirm({ id: await uploadContent(owner, content), category, name });
}
