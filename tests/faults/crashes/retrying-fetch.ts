import { setTimeout } from 'node:timers/promises';

const RETRY_DELAY_MS = 250;
const RETRY_TIMEOUT_MS = 180_000;

/** Repeats a request after a lost connection or a 503. Any other response, a 500 too, goes to the caller. */
export function createRetryingFetch(fetch) {
  const counts = { requests: 0, acknowledgedWrites: 0, interruptedRequests: 0, unavailableResponses: 0 };

  async function sendRequest(url, init): Promise<Response | undefined> {
    try {
      const response = await fetch(url, init);
      // A process can die between the headers and the end of the body.
      await response.clone().arrayBuffer();
      counts.requests += 1;
      if (response.status !== 503) {
        return response;
      }
      counts.unavailableResponses += 1;
    } catch (error) {
      if (error.cause?.syscall !== 'connect') {
        counts.interruptedRequests += 1;
      }
    }
    return undefined;
  }

  async function fetchWithRetries(url, init): Promise<Response> {
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const response = await sendRequest(url, init);
      if (response?.ok && ['POST', 'PUT', 'DELETE'].includes(init?.method)) {
        counts.acknowledgedWrites += 1;
      }
      if (response) {
        return response;
      }
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${url} was unavailable for ${RETRY_TIMEOUT_MS} ms`);
  }

  return { fetchWithRetries, counts };
}
