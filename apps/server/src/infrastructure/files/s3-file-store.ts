import { buffer } from 'node:stream/consumers';
import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { ApiError } from '../api-error.ts';
import type { RewritableFileStore } from './file-store.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 8000;
const PAGE_SIZE = 50;

export interface S3Options {
  /** Undefined selects Amazon S3. */
  endpoint?: string;
  region: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3Client(options: S3Options): S3 {
  return new S3({
    ...options,
    forcePathStyle: options.endpoint !== undefined,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: IDLE_TIMEOUT_MS },
  });
}

/** Returns undefined for the errors in `expectedErrorNames`, and reports any other as an outage. */
async function callStore<Result>(
  sendRequest: () => Promise<Result>,
  expectedErrorNames: string[] = [],
): Promise<Result | undefined> {
  try {
    return await sendRequest();
  } catch (error) {
    if (error instanceof Error && expectedErrorNames.includes(error.name)) {
      return undefined;
    }
    throw new ApiError('SERVICE_UNAVAILABLE', 'The file store is unavailable', { cause: error });
  }
}

/** Keeps each file as the object `prefix` + key. The service must support conditional writes. */
export function createS3FileStore(client: S3, bucket: string, prefix: string): RewritableFileStore {
  const getLocation = (key: string): { Bucket: string; Key: string } => ({ Bucket: bucket, Key: prefix + key });

  function getObject(key: string): Promise<{ content: Buffer; etag?: string } | undefined> {
    return callStore(async () => {
      const { Body, ETag } = await client.getObject(getLocation(key));
      return Body && { content: Buffer.from(await Body.transformToByteArray()), etag: ETag };
    }, ['NoSuchKey']);
  }

  async function hasObject(key: string): Promise<boolean> {
    return (await callStore(() => client.headObject(getLocation(key)), ['NotFound'])) !== undefined;
  }

  async function putObject(
    key: string,
    content: Uint8Array,
    condition: { IfNoneMatch?: '*'; IfMatch?: string },
  ): Promise<boolean> {
    const request = { ...getLocation(key), ...condition, Body: content };
    return (await callStore(() => client.putObject(request), ['PreconditionFailed', 'NoSuchKey'])) !== undefined;
  }

  async function deleteObject(key: string): Promise<void> {
    await callStore(() => client.deleteObject(getLocation(key)));
  }

  async function* listKeyPages(keyPrefix: string): AsyncIterable<string[]> {
    const request = { Bucket: bucket, Prefix: prefix + keyPrefix };
    for await (const { Contents = [] } of paginateListObjectsV2({ client, pageSize: PAGE_SIZE }, request)) {
      yield Contents.flatMap(({ Key }) => Key?.slice(prefix.length) ?? []);
    }
  }

  return {
    // A request needs its length, and can be retried only with its whole body at hand.
    create: async (key, content) =>
      putObject(key, ArrayBuffer.isView(content) ? content : await buffer(content), { IfNoneMatch: '*' }),
    read: async (key) => (await getObject(key))?.content,
    delete: deleteObject,

    async deleteDirectory(directory) {
      for await (const keys of listKeyPages(`${directory}/`)) {
        await Promise.all(keys.map(deleteObject));
      }
    },

    async *listKeys() {
      for await (const keys of listKeyPages('')) {
        yield* keys;
      }
    },

    async rewrite(key, transform) {
      const object = await getObject(key);
      const content = object && (await transform(object.content));
      // Some MinIO releases ignore If-Match when the object is gone, so its existence is checked again first.
      return content !== undefined && (await hasObject(key)) && putObject(key, content, { IfMatch: object?.etag });
    },
  };
}
