import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { errorStatuses } from '@rental/contract';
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

export async function downloadFile(path: string): Promise<Buffer> {
  const response = await fetchPath(path);
  if (!response.ok) {
    throw new Error(`The download failed with status ${response.status}: ${await response.text()}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Reads the private files of `owner` as they are on disk. */
export async function readStoredFiles(owner: TestUser): Promise<Buffer[]> {
  const directory = join(getTestServer().fileDirectory, 'private', owner.id);
  const fileNames = await readdir(directory);
  return Promise.all(fileNames.map((fileName) => readFile(join(directory, fileName))));
}

/** Uploads `content` without confirming it, and returns the upload's id. */
export async function uploadContent(owner: TestUser, content: Uint8Array): Promise<string> {
  const id = randomUUID();
  const { url } = await owner.api.documents.createUpload({ id });
  const response = await fetchPath(url, { method: 'PUT', body: Buffer.from(content) });
  // A retried upload gets this status when its first attempt arrived.
  if (!response.ok && response.status !== errorStatuses.UPLOAD_ALREADY_RECEIVED) {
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
