import { randomUUID } from 'node:crypto';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import fastify from 'fastify';

/** A stand-in for Expo's push service. */
export async function startPushService() {
  const acceptedMessages: { to: string }[] = [];
  let state: 'up' | 'down' = 'up';

  const server = fastify({ forceCloseConnections: true });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', async (request, body) =>
    json(request.headers['content-encoding'] === 'gzip' ? body.pipe(createGunzip()) : body),
  );
  server.post('/--/api/v2/push/send', (request, reply) => {
    if (state === 'down') {
      return reply.code(503).send('Service Unavailable');
    }
    acceptedMessages.push(...request.body);
    return reply.send({ data: request.body.map(() => ({ status: 'ok', id: randomUUID() })) });
  });
  server.post('/--/api/v2/push/getReceipts', () => ({ data: {} }));

  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    getMessagesTo: (token: string) => acceptedMessages.filter(({ to }) => to === token),
    setState(nextState: typeof state) {
      state = nextState;
    },
    stop: () => server.close(),
  };
}
