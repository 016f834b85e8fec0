import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { fetchPath } from '@rental/server/testing/factories/documents';
import { getTestServer } from '@rental/server/testing/test-server';

const { mailer, runQueuedJobs } = getTestServer();

describe("an email's link", () => {
  let link, message;

  beforeAll(async () => {
    const { renter, professional, thread } = await createThreadScenario();
    await runQueuedJobs();
    message = await sendMessage(renter, thread);
    await runQueuedJobs();
    link = new URL(
      mailer
        .getMailsTo(professional.email)
        .at(-1)
        .text.match(/\S+:\/\/\S+/)[0],
    );
  });

  test('is a web address of the server', () => {
    expect(link.origin).toBe('https://rental.example');
  });

  test("leads to a button that opens the notification's screen", async () => {
    const response = await fetchPath(link.pathname);

    expect(await response.text()).toContain(`href="rentalcompanion://conversations/${message.conversationId}"`);
  });
});

test("the page is in the browser's language", async () => {
  const response = await fetchPath('/open/matches', { headers: { 'accept-language': 'fr, es-MX;q=0.8' } });

  expect(await response.text()).toContain('Abrir en Rental Companion');
});

test.each(['/open/', '/open//matches', '/open/matches%3Furl=x', '/open/a%22b'])('%s has no page', async (path) => {
  expect((await fetchPath(path)).status).toBe(404);
});
