import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, posix, resolve } from 'node:path';
import { DAY_MS } from '@rental/domain/values';
import { hasErrorCode } from '../error-code.ts';
import type { FileContent, RewritableFileStore } from './file-store.ts';

const TEMPORARY_DIRECTORY = 'tmp';
const TEMPORARY_SUFFIX = '.tmp';
const REWRITE_SUFFIX = `.rewrite${TEMPORARY_SUFFIX}`;
const FILE_MODE = 0o600;

function ignoreMissingPath(error: unknown): undefined {
  if (!hasErrorCode(error, 'ENOENT')) {
    throw error;
  }
}

/** A new name survives a power failure only once its directory has been flushed. */
async function flushDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function createDirectory(directory: string): Promise<void> {
  const firstNewDirectory = await mkdir(directory, { recursive: true });
  for (let path = directory; firstNewDirectory && path.startsWith(firstNewDirectory); path = dirname(path)) {
    await flushDirectory(dirname(path));
  }
}

/** Returns a new path in `directory`. Deletes the files that killed processes left there more than a day ago. */
async function createTemporaryPath(directory: string): Promise<string> {
  await createDirectory(directory);
  const staleNames = (await readdir(directory)).filter((name) => Number.parseInt(name) < Date.now() - DAY_MS);
  await Promise.all(staleNames.map((name) => rm(join(directory, name), { force: true })));
  return join(directory, `${Date.now()}-${randomUUID()}${TEMPORARY_SUFFIX}`);
}

async function createFile(path: string, temporaryPath: string, content: FileContent): Promise<boolean> {
  try {
    await writeFile(temporaryPath, content, { flush: true, mode: FILE_MODE });
    await createDirectory(dirname(path));
    // link() is atomic and fails if `path` exists, so a file is never partial and never replaced.
    await link(temporaryPath, path);
    await flushDirectory(dirname(path));
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'EEXIST')) {
      return false;
    }
    throw error;
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

async function* listDirectoryKeys(rootDirectory: string, directory: string): AsyncIterable<string> {
  const entries = await readdir(join(rootDirectory, directory), { withFileTypes: true }).catch(ignoreMissingPath);
  for (const entry of entries ?? []) {
    const key = posix.join(directory, entry.name);
    if (entry.isDirectory()) {
      yield* listDirectoryKeys(rootDirectory, key);
    } else if (!key.endsWith(TEMPORARY_SUFFIX)) {
      yield key;
    }
  }
}

export function createDiskFileStore(rootDirectory: string): RewritableFileStore {
  const getPath = (key: string): string => join(resolve(rootDirectory), key);
  return {
    create: async (key, content) =>
      createFile(getPath(key), await createTemporaryPath(getPath(TEMPORARY_DIRECTORY)), content),
    read: (key) => readFile(getPath(key)).catch(ignoreMissingPath),
    deleteDirectory: (directory) => rm(getPath(directory), { force: true, recursive: true }),
    listKeys: () => listDirectoryKeys(rootDirectory, ''),

    async delete(key) {
      const path = getPath(key);
      await rm(path, { force: true });
      // A rewrite that has read the file loses its temporary file here, or has renamed it and loses the result.
      await rm(path + REWRITE_SUFFIX, { force: true });
      await rm(path, { force: true });
    },

    async rewrite(key, transform) {
      const path = getPath(key);
      const temporaryPath = path + REWRITE_SUFFIX;
      try {
        // The temporary file exists before the read and is never created again, so `delete` can cancel this rewrite.
        await writeFile(temporaryPath, '', { mode: FILE_MODE });
        const content = await transform(await readFile(path));
        if (!content) {
          return false;
        }
        await writeFile(temporaryPath, content, { flag: 'r+', flush: true });
        await rename(temporaryPath, path);
        await flushDirectory(dirname(path));
        return true;
      } catch (error) {
        ignoreMissingPath(error);
        return false;
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
  };
}
