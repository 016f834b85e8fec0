import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createFakeMailer } from '@rental/server/testing/fake-mailer';
import { SMTPServer } from 'smtp-server';

/** A server that is `down` refuses connections. One that is `stalled` reads a message and never accepts it. */
type MailServerState = 'up' | 'down' | 'stalled';

export async function startMailServer() {
  const inbox = createFakeMailer();
  const stalledRecipients: string[] = [];
  let state: MailServerState = 'up';

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(state === 'down' ? new Error('Service not available') : null),
    async onData(stream, session, done) {
      const to = session.envelope.rcptTo[0].address;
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
  // A killed process resets its connections, which smtp-server reports as an error event.
  server.on('error', () => {});

  return {
    port: server.server.address().port,
    inbox,
    stalledRecipients,
    setState(nextState: MailServerState) {
      state = nextState;
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
