import { once } from 'node:events';
import { join } from 'node:path';
import qrCode from 'qrcode-terminal';
import { systemClock } from '../src/infrastructure/clock.ts';
import { startJobRunner } from '../src/infrastructure/job-runner.ts';
import { jobs } from '../src/jobs.ts';
import { prepareDatabase } from '../src/prepare-database.ts';
import { createConsoleMailer } from './console-mailer.ts';
import { createConsolePushSender } from './console-push-sender.ts';
import { describeDemoAccounts } from './demo/demo-accounts.ts';
import { loadDemoData } from './demo/load-demo-data.ts';
import { createLocalApp } from './local-app.ts';
import { createDatabaseIfMissing, localDatabaseUrl } from './local-database.ts';
import { startMetro } from './metro.ts';
import { getFreePort, getLanAddress, waitUntilListening } from './network.ts';

function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

const apiPort = await getFreePort('PORT', 3000).catch(exitWithMessage);
const metroPort = await getFreePort('METRO_PORT', 8081).catch(exitWithMessage);
const previewPort = await getFreePort('PREVIEW_PORT', 8082).catch(exitWithMessage);
const databaseName = decodeURIComponent(new URL(localDatabaseUrl).pathname.slice(1));
await createDatabaseIfMissing(databaseName).catch(exitWithMessage);

const lanAddress = getLanAddress();
const publicUrl = `http://${lanAddress}:${apiPort}`;
const { server, context } = createLocalApp({
  publicUrl,
  databaseUrl: localDatabaseUrl,
  fileDirectory: join(import.meta.dirname, '../../../.data', databaseName),
  clock: systemClock,
  mailer: createConsoleMailer(),
  pushSender: createConsolePushSender(),
});
console.log('Preparing the database. The first start also loads cities and demo data, which takes a minute or two.');
await prepareDatabase(context);
await loadDemoData(context);
await server.listen({ host: '0.0.0.0', port: apiPort });
const jobRunner = startJobRunner(context, jobs, localDatabaseUrl);

const bundlers = [
  startMetro('mobile', ['--dev-client', '--port', String(metroPort)], {
    EXPO_PUBLIC_API_URL: publicUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    APP_VARIANT: 'development',
  }),
  startMetro('preview', ['--port', String(previewPort)], {
    EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: 'localhost',
  }),
];
const bundlerExit = Promise.race(bundlers.map((metro) => once(metro, 'exit')));
await Promise.race([Promise.all([metroPort, previewPort].map(waitUntilListening)), bundlerExit]);

const metroUrl = `http://${lanAddress}:${metroPort}`;
qrCode.generate(`rentalcompanion://expo-development-client/?url=${encodeURIComponent(metroUrl)}`, { small: true });
console.log(`Phone    Scan the code, or enter ${metroUrl} in the development build (see docs/phone.md)
Preview  http://localhost:${previewPort}
API      http://localhost:${apiPort}/openapi.json

${describeDemoAccounts()}

Sign-in codes appear here. Ctrl-C stops everything.`);

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), bundlerExit]);
await jobRunner.stop();
process.exit(bundlers.some((metro) => metro.exitCode) ? 1 : 0);
