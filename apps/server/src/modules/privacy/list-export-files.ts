import { collections, type CollectionName } from '@rental/contract';
import { getDocumentFileName } from '@rental/domain/documents';
import { listReportPhotos } from '@rental/domain/inspections';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import type { FileStore } from '../../infrastructure/files/file-store.ts';
import { loaders } from '../../loaders.ts';
import { getPrivateFileKey } from '../documents/upload-queries.ts';
import { getReportPhotoKey } from '../inspections/photo-files.ts';
import { getPhotoKey } from '../listings/photo-queries.ts';
import {
  findOwnerDocuments,
  findOwnerPhotoIds,
  findPartyReports,
  findSyncedCollections,
  findSyncedIds,
  findUnsyncedRecords,
} from './export-queries.ts';

interface ExportFile {
  name: string;
  input: string | Uint8Array | AsyncIterable<string>;
}

/** Writes what sync would give the user as one JSON array, holding one batch in memory at a time. */
async function* serializeCollection(
  database: Database,
  userId: string,
  collection: CollectionName,
): AsyncGenerator<string> {
  let separator = '\n';
  let ids = await findSyncedIds(database, userId, collection);
  yield '[';
  while (ids.length > 0) {
    const rows = await loaders[collection](database, userId, ids);
    if (rows.length > 0) {
      yield separator + rows.map((row) => JSON.stringify(collections[collection].assert(row))).join(',\n');
      separator = ',\n';
    }
    ids = await findSyncedIds(database, userId, collection, ids.at(-1));
  }
  yield '\n]\n';
}

/** Yields nothing for a file that was deleted while the export ran. */
async function* readFile(store: FileStore, key: string, name: string): AsyncGenerator<ExportFile> {
  const input = await store.read(key);
  if (input) {
    yield { name, input };
  }
}

export async function* listExportFiles(
  { database, privateFiles, publicFiles }: AppContext,
  userId: string,
): AsyncGenerator<ExportFile> {
  for (const collection of await findSyncedCollections(database, userId)) {
    yield { name: `data/${collection}.json`, input: serializeCollection(database, userId, collection) };
  }
  for (const [name, records] of Object.entries(await findUnsyncedRecords(database, userId))) {
    yield { name: `data/${name}.json`, input: JSON.stringify(records, null, 2) };
  }
  for (const document of await findOwnerDocuments(database, userId)) {
    const name = `documents/${document.id}/${getDocumentFileName(document)}`;
    yield* readFile(privateFiles, getPrivateFileKey(document), name);
  }
  for (const photoId of await findOwnerPhotoIds(database, userId)) {
    yield* readFile(publicFiles, getPhotoKey(photoId, 'full'), `photos/${photoId}.webp`);
  }
  for (const { id } of (await findPartyReports(database, userId)).flatMap(listReportPhotos)) {
    yield* readFile(privateFiles, getReportPhotoKey(id, 'full'), `photos/${id}.jpg`);
  }
}
