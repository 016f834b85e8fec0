import { randomUUID } from 'node:crypto';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { hasErrorCode } from '../error-code.ts';
import type { FileStore } from './file-store.ts';

export function createDiskFileStore(rootDirectory: string): FileStore {
  return {
    async create(key, content) {
      const path = join(rootDirectory, key);
      const temporaryPath = `${path}.${randomUUID()}.tmp`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true, mode: 0o600 });
        // link() is atomic and fails if `path` exists, so a file is never partial and never replaced.
        await link(temporaryPath, path);
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'EEXIST')) {
          return false;
        }
        throw error;
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async read(key) {
      try {
        return await readFile(join(rootDirectory, key));
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) {
          return undefined;
        }
        throw error;
      }
    },

    async delete(key) {
      await rm(join(rootDirectory, key), { force: true });
    },

    deleteDirectory: (directory) => rm(join(rootDirectory, directory), { force: true, recursive: true }),
  };
}
