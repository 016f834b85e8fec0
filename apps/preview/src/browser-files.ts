import type { Files } from '@rental/mobile/src/device/files';

export const browserFiles: Files = {
  pick: (_source, { maxCount }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple: maxCount > 1 });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])].map((file) => ({
            uri: URL.createObjectURL(file),
            name: file.name,
            sizeBytes: file.size,
          })),
        );
      input.click();
    }),

  recoverPickedFiles: async () => [],

  async upload(file, url, { signal, onProgress }) {
    const body = await (await fetch(file.uri)).blob();
    const response = await fetch(url, { method: 'PUT', body, signal });
    onProgress?.(1);
    return response.status;
  },

  async shareDownload(url, { name }) {
    const response = await fetch(url);
    if (!response.ok) {
      throw new Error(`The download failed with status ${response.status}`);
    }
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  deleteTemporaryFile: ({ uri }) => URL.revokeObjectURL(uri),
  clearCaches: async () => undefined,
};
