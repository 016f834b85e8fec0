import { REPORT_PHOTO_SIZES } from '@rental/domain/inspections';
import type { AppContext } from '../infrastructure/context.ts';
import type { Database } from '../infrastructure/database/connection.ts';
import { formatErrorChain } from '../infrastructure/error-chain.ts';
import { getPrivateFileKey } from '../modules/documents/upload-queries.ts';
import { getReportPhotoKey } from '../modules/inspections/photo-files.ts';
import { getPhotoKeys } from '../modules/listings/photo-queries.ts';

/** Returns the path of every file that a row needs. Previews are absent, because they are rendered on demand. */
async function findRequiredPaths(database: Database): Promise<string[]> {
  const documents = await database.selectFrom('document').select(['id', 'ownerId']).execute();
  const listingPhotos = await database.selectFrom('photo').select('id').execute();
  const reports = await database.selectFrom('conditionReport').select('rooms').execute();
  const reportPhotos = reports.flatMap(({ rooms }) => rooms).flatMap(({ photos }) => photos);
  const privateKeys = [
    ...documents.map(getPrivateFileKey),
    ...reportPhotos.flatMap(({ id }) => REPORT_PHOTO_SIZES.map((size) => getReportPhotoKey(id, size))),
  ];
  const publicKeys = listingPhotos.flatMap(({ id }) => getPhotoKeys(id));
  return [...privateKeys.map((key) => `private/${key}`), ...publicKeys.map((key) => `public/${key}`)];
}

/** Decrypts every private file, and looks for rows whose file is missing. Returns how many files it decrypted. */
export async function checkFileIntegrity(
  { database, privateFiles, publicFiles }: AppContext,
  reportProblem: (problem: string) => void,
): Promise<number> {
  const unseenPaths = new Set(await findRequiredPaths(database));
  let fileCount = 0;
  for await (const key of privateFiles.listKeys()) {
    unseenPaths.delete(`private/${key}`);
    try {
      await privateFiles.read(key);
      fileCount += 1;
    } catch (error) {
      reportProblem(`Unreadable: private/${key} (${formatErrorChain(error)})`);
    }
  }
  for await (const key of publicFiles.listKeys()) {
    unseenPaths.delete(`public/${key}`);
  }

  // The rows are read again, because a user may have deleted a row and its file in the meantime.
  for (const path of await findRequiredPaths(database)) {
    if (unseenPaths.has(path)) {
      reportProblem(`Missing: ${path}`);
    }
  }
  return fileCount;
}
