import { randomUUID } from 'node:crypto';
import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { startTestRuntime } from '@rental/mobile/testing/start-test-runtime';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { uploadFile } from './upload-file';

test("an upload's breadcrumbs hold the file's size and nothing else about it", async () => {
  const device = createFakeDevice();
  const runtime = await startTestRuntime(device, await createRenter());
  const addBreadcrumb = jest.spyOn(device.monitoring, 'addBreadcrumb');
  device.files.setNextPick([{ name: 'Passport of Rita.pdf', content: Buffer.alloc(2048) }]);
  const [file] = await device.files.pick();

  await uploadFile(runtime, { id: randomUUID(), file });

  expect(addBreadcrumb.mock.calls.flat().filter(({ category }) => category === 'upload')).toEqual([
    { category: 'upload', message: 'started', data: { sizeBytes: 2048 } },
    { category: 'upload', message: 'completed' },
  ]);
});
