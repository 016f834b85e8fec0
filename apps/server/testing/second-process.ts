import { createLocalApp } from '../dev/local-app.ts';
import { createFakeClock } from './fake-clock.ts';
import { createFakeMailer } from './fake-mailer.ts';
import { createFakePushSender } from './fake-push-sender.ts';
import { TEST_PUBLIC_URL } from './production-process.ts';

// A test forks this file to run another server on the test server's database. It sends its URL to the parent.
const [databaseUrl = '', fileDirectory = ''] = process.argv.slice(2);
const standIns = { clock: createFakeClock(), mailer: createFakeMailer(), pushSender: createFakePushSender() };
const { server } = createLocalApp({ databaseUrl, fileDirectory, publicUrl: TEST_PUBLIC_URL, ...standIns });

process.once('disconnect', () => process.exit());
process.send?.(await server.listen({ host: '127.0.0.1', port: 0 }));
