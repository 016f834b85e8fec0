import { once } from 'node:events';
import { closeApp, createApp } from './app.ts';
import { readConfiguration } from './configuration.ts';
import { startJobRunner } from './infrastructure/jobs.ts';
import { jobs } from './jobs.ts';
import { prepareDatabase } from './prepare-database.ts';
import { createProductionDependencies } from './production-dependencies.ts';

const configuration = readConfiguration();
const app = createApp(createProductionDependencies(configuration));

await prepareDatabase(app.context);
const jobRunner = await startJobRunner(app.context, jobs);
await app.server.listen({ host: configuration.HOST, port: configuration.PORT });

await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await jobRunner.stop();
await closeApp(app);
