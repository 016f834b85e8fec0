export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** Keys are relative paths that the server builds from ids. */
export interface FileStore {
  /** Stores `content` unless `key` exists. Returns whether it was stored. A stream that fails stores nothing. */
  create(key: string, content: FileContent): Promise<boolean>;
  /** Returns undefined if `key` does not exist. */
  read(key: string): Promise<Buffer | undefined>;
  /** Succeeds if `key` does not exist. */
  delete(key: string): Promise<void>;
  /** Deletes every key that starts with `directory` and a slash. */
  deleteDirectory(directory: string): Promise<void>;
  listKeys(): AsyncIterable<string>;
}

export interface RewritableFileStore extends FileStore {
  /**
   * Atomically replaces the content of `key` with the result of `transform`, unless that is undefined.
   * A deletion in the meantime cancels it. Returns whether the content was replaced.
   * At most one rewrite of a key may run at a time.
   */
  rewrite(key: string, transform: (content: Buffer) => Promise<Uint8Array | undefined>): Promise<boolean>;
}
