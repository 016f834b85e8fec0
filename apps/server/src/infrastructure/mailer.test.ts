import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from './mailer.ts';

const mail = { to: 'rita@example.com', subject: 'Your code', text: '123456' };
let server;
let options;
let receivedMessages;

beforeEach(async () => {
  receivedMessages = [];
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, _session, done) {
      receivedMessages.push(await text(stream));
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address();
  options = { host: '127.0.0.1', port, security: 'none', user: 'app', password: 'secret', from: 'app@example.com' };
});

afterEach(() => new Promise((resolve) => server.close(resolve)));

test('delivers a mail over SMTP with the configured credentials', async () => {
  await createSmtpMailer(options).send(mail);

  expect(receivedMessages).toEqual([expect.stringMatching(/To: rita@example.com.*123456/s)]);
});

test('refuses to send in plain text when STARTTLS is configured but not offered', async () => {
  await expect(createSmtpMailer({ ...options, security: 'starttls' }).send(mail)).rejects.toThrow(/STARTTLS/);
});

test('a line break in a subject does not start a new header', async () => {
  await createSmtpMailer(options).send({ ...mail, subject: 'Attic\r\nBcc: other@example.com' });

  expect(receivedMessages).toEqual([expect.not.stringMatching(/^Bcc:/m)]);
});
