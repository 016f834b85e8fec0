import { randomUUID } from 'node:crypto';
import type { Files, LocalFile } from '../src/device/files';
import type { Network } from '../src/device/network';

export interface FakeFiles extends Files {
  /** Sets the result of the next picker. A picker without one is cancelled. */
  setNextPick(result: { name: string; content: Uint8Array }[] | 'permission_denied'): void;
  countTemporaryFiles(): number;
  /** What the app has offered in the share sheet. */
  sharedFiles: { name: string; mime: string; content: Buffer }[];
}

export function createFakeFiles(network: Network): FakeFiles {
  const contentByUri = new Map<string, Uint8Array>();
  const sharedFiles: FakeFiles['sharedFiles'] = [];
  let nextPick: Parameters<FakeFiles['setNextPick']>[0] = [];

  function createTemporaryFile({ name, content }: { name: string; content: Uint8Array }): LocalFile {
    const uri = `file:///${randomUUID()}`;
    contentByUri.set(uri, content);
    return { uri, name, sizeBytes: content.length };
  }

  return {
    setNextPick(result) {
      nextPick = result;
    },
    async pick() {
      const result = nextPick;
      nextPick = [];
      return result === 'permission_denied' ? result : result.map(createTemporaryFile);
    },
    recoverPickedFiles: async () => [],
    async upload({ uri }, url, { signal, onProgress }) {
      const response = await network.fetch(url, {
        method: 'PUT',
        body: Buffer.from(contentByUri.get(uri) ?? []),
        signal,
      });
      onProgress?.(1);
      return response.status;
    },
    sharedFiles,
    async shareDownload(url, file) {
      const response = await network.fetch(url, {});
      if (!response.ok) {
        throw new Error(`The download failed with status ${response.status}`);
      }
      sharedFiles.push({ ...file, content: Buffer.from(await response.arrayBuffer()) });
    },
    deleteTemporaryFile: ({ uri }) => contentByUri.delete(uri),
    clearCaches: async () => contentByUri.clear(),
    countTemporaryFiles: () => contentByUri.size,
  };
}
