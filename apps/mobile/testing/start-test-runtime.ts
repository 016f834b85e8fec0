import { randomUUID } from 'node:crypto';
import type { ThreadAddress } from '@rental/domain/conversations';
import type { TestUser } from '@rental/server/testing/factories/accounts';
import { startRuntime, type Runtime } from '../src/data/runtime';
import type { FakeDevice } from './fake-device';

const runtimes: Runtime[] = [];

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

/** Starts the app's data layer without screens, and signs `user` in if there is one. It stops after the test. */
export async function startTestRuntime(device: FakeDevice, user?: TestUser): Promise<Runtime> {
  const runtime = await startRuntime(device);
  runtimes.push(runtime);
  if (user) {
    await runtime.session.start({ user, tokens: user.tokens });
    await runtime.sync.pull();
  }
  return runtime;
}

/** Adds a message from the thread's renter to the outbox, as the composer does. */
export function queueMessage({ outbox, services }: Runtime, thread: ThreadAddress, text: string): Promise<void> {
  return outbox.append({
    id: randomUUID(),
    thread,
    text,
    attachmentDocumentId: null,
    senderId: thread.renterId,
    queuedAt: services.clock.now().toISOString(),
    counterpartName: 'Paul Weber',
    listingTitle: 'Bright flat by the canal',
    errorCode: null,
  });
}
