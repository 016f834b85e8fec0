import { collections, type CollectionName } from '@rental/contract';
import { getDocumentFileName } from '@rental/domain/documents';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database/connection.ts';
import { loaders } from '../../loaders.ts';
import { getPrivateFileKey } from '../documents/upload-queries.ts';
import { getPhotoKey } from '../listings/photo-queries.ts';
import {
  findOwnerDocuments,
  findOwnerPhotoIds,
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

/** A file that is deleted while the export runs is left out. */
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
    const input = await privateFiles.read(getPrivateFileKey(document));
    if (input) {
      yield { name: `documents/${document.id}/${getDocumentFileName(document)}`, input };
    }
  }
  for (const photoId of await findOwnerPhotoIds(database, userId)) {
    const input = await publicFiles.read(getPhotoKey(photoId, 'full'));
    if (input) {
      yield { name: `photos/${photoId}.webp`, input };
    }
  }
}
