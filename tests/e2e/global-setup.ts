import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import fastifyStatic from '@fastify/static';
import { createTemplateDatabase } from '@rental/server/testing/template-database';
import { fastify } from 'fastify';

const PREVIEW_DIRECTORY = join(import.meta.dirname, '../../apps/preview');

async function servePreview() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = fastify({ forceCloseConnections: true });
  server.register(fastifyStatic, { root: join(PREVIEW_DIRECTORY, 'dist') });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.PREVIEW_URL = await server.listen({ host: '127.0.0.1', port: 0 });
  return server;
}

export default async function setUpPreview() {
  const previewServer = await servePreview();
  const dropDatabases = await createTemplateDatabase();
  return () => Promise.all([previewServer.close(), dropDatabases()]);
}
