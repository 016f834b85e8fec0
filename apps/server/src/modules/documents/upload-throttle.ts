import { setTimeout } from 'node:timers/promises';
import { MAX_FILE_BYTES } from '@rental/domain/documents';

// One file of the largest size per second.
const MAX_BYTES_PER_MS = MAX_FILE_BYTES / 1000;
// An idle process saves up this much time, so that a single file is not delayed.
const MAX_BURST_MS = 1000;

type Chunks = AsyncIterable<Buffer>;

/**
 * Returns a function that limits the combined rate of the streams passed to it. V8 collects the whole heap for every
 * few dozen MB of buffers, so uploads at full speed would slow every other request of the process.
 */
export function createUploadThrottle(): (chunks: Chunks) => Chunks {
  let nextChunkTime = 0;
  return async function* throttleStream(chunks) {
    for await (const chunk of chunks) {
      const now = performance.now();
      nextChunkTime = Math.max(nextChunkTime, now - MAX_BURST_MS) + chunk.length / MAX_BYTES_PER_MS;
      if (nextChunkTime > now) {
        await setTimeout(nextChunkTime - now);
      }
      yield chunk;
    }
  };
}
