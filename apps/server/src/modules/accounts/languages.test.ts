import { randomUUID } from 'node:crypto';
import { createRenter } from '@rental/server/testing/factories/accounts';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createLeaseScenario } from '@rental/server/testing/factories/leases';
import { getTestServer } from '@rental/server/testing/test-server';

const { url, mailer, pushSender, runQueuedJobs } = getTestServer();

test('a code mail is in the requested language', async () => {
  const { api, email } = await createRenter();

  await api.accounts.requestCode({ email, purpose: 'sign_in', language: 'de' });

  expect(mailer.getMailsTo(email).at(-1)).toMatchObject({
    subject: expect.stringMatching(/^\d{6} ist Ihr Code für Rental Companion$/),
    text: expect.stringContaining('um sich anzumelden'),
  });
});

describe('a recipient who chose Spanish', () => {
  let renter, professional, thread;

  beforeEach(async () => {
    ({ renter, professional, thread } = await createThreadScenario());
    await runQueuedJobs();
    await professional.api.accounts.setLanguage({ language: 'es' });
  });

  test('gets a Spanish mail', async () => {
    await sendMessage(renter, thread);
    await runQueuedJobs();

    expect(mailer.getMailsTo(professional.email).at(-1).subject).toContain('Tienes un mensaje nuevo');
  });

  test('gets a Spanish push', async () => {
    const token = `ExponentPushToken[${randomUUID()}]`;
    await professional.api.notifications.setPushToken({ token });

    await sendMessage(renter, thread);
    await runQueuedJobs();

    expect(pushSender.getMessagesTo(token)).toMatchObject([{ title: 'Tienes un mensaje nuevo' }]);
  });
});

test('an unsupported language is refused', async () => {
  const { api } = await createRenter();

  await expect(api.accounts.setLanguage({ language: 'fr' })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});

test('the default lease is in the language of the offer', async () => {
  const { lease } = await createLeaseScenario({ offer: { defaultTemplateLanguage: 'de', rent: 140_050 } });

  expect(lease.body).toMatch(/Die Miete beträgt 1\.400,50\s€ pro Monat/);
});

test.each([
  ['de-AT', 'In Rental Companion öffnen'],
  ['fr, de;q=0.5, es-MX;q=0.8', 'Abrir en Rental Companion'],
  ['fr', 'Open in Rental Companion'],
])('with Accept-Language %j the shared-listing page says %j', async (acceptLanguage, expectedText) => {
  const response = await fetch(`${url}/listings/${randomUUID()}`, { headers: { 'accept-language': acceptLanguage } });

  expect(await response.text()).toContain(expectedText);
});
