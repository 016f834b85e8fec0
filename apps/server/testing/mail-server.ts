import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createFakeMailer, type FakeMailer } from './fake-mailer.ts';

/** A server that is `down` refuses connections. One that is `stalled` reads a message and never accepts it. */
type MailServerState = 'up' | 'down' | 'stalled' | 'refusing_recipients';

export interface MailServer {
  port: number;
  inbox: FakeMailer;
  stalledRecipients: string[];
  setState(state: MailServerState): void;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback. */
export async function startMailServer(): Promise<MailServer> {
  const inbox = createFakeMailer();
  const stalledRecipients: string[] = [];
  let state: MailServerState = 'up';

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(state === 'down' ? new Error('Service not available') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(state === 'refusing_recipients' ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, session, done) {
      const to = session.envelope.rcptTo[0]?.address ?? '';
      const message = await text(stream).catch(done);
      // A killed process leaves its message incomplete.
      if (!message) {
        return;
      }
      if (state === 'stalled') {
        stalledRecipients.push(to);
        return;
      }
      await inbox.send({ to, subject: /^Subject: (.*)$/m.exec(message)?.[1] ?? '', text: message });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // The address is a string only for a Unix socket.
  const { port } = server.server.address() as AddressInfo;
  // A killed process resets its connections, which smtp-server reports as an error event.
  server.on('error', () => {});

  return {
    port,
    inbox,
    stalledRecipients,
    setState(nextState) {
      state = nextState;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
