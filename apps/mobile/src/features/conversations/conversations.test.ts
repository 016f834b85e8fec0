import { HOUR_MS } from '@rental/domain/values';
import { fillField, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { requestCode } from '@rental/server/testing/factories/accounts';
import {
  createIssue,
  createThreadScenario,
  markReadUpTo,
  sendMessage,
} from '@rental/server/testing/factories/conversations';
import { createImage } from '@rental/server/testing/factories/documents';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { revokeProfessional } from '@rental/server/testing/factories/verifications';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const THREAD_LABEL = 'Paul Weber, Bright flat by the canal';

/** Opens, as `role`, a thread in which the renter has sent one message. */
async function openThread(role = 'renter') {
  const scenario = await createThreadScenario({ renter: await createRenterWithPreference() });
  const message = await sendMessage(scenario.renter, scenario.thread);
  const device = await renderApp({ user: scenario[role], path: `/conversations/${message.conversationId}` });
  await screen.findByRole('heading', { name: 'Today' });
  return { ...scenario, message, device };
}

async function sendText(text) {
  await fillField('Write a message', text);
  await pressControl('Send');
}

test('opening a thread clears its unread badge', async () => {
  const { renter, professional, thread } = await createThreadScenario();
  await sendMessage(renter, thread);
  await renderApp({ user: professional });
  await pressControl(/^Messages, 1/);

  await pressControl('Rita Okafor, Bright flat by the canal');

  expect(await screen.findByLabelText('Messages', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a message shows that it was read', async () => {
  const { professional, message } = await openThread();
  await screen.findByLabelText(/^Sent, /);

  await markReadUpTo(professional, message);

  expect(await screen.findByLabelText(/^Read, /)).toBeOnTheScreen();
});

test("days are separated in the phone's time zone", async () => {
  const { professional, thread, renter } = await createThreadScenario();
  await setCurrentTime('2027-01-08T22:30:00.000Z');
  await sendMessage(renter, thread);
  await setCurrentTime('2027-01-08T23:30:00.000Z');
  const { conversationId } = await sendMessage(renter, thread);

  await renderApp({ user: professional, path: `/conversations/${conversationId}` });

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a draft survives leaving the thread', async () => {
  await openThread();
  await fillField('Write a message', 'Could I come on');

  router.back();
  await pressControl('Messages');
  await pressControl(THREAD_LABEL);

  expect(await screen.findByDisplayValue('Could I come on')).toBeOnTheScreen();
});

test('a text past the limit cannot be sent', async () => {
  await openThread();

  await fillField('Write a message', 'a'.repeat(2001));

  expect(await screen.findByText('Use at most 2000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a new photo reaches the recipient as an attachment', async () => {
  const { professional, device } = await openThread();
  device.files.setNextPick([{ name: 'Kitchen.jpg', content: await createImage() }]);

  await pressControl('Attach a photo or document');
  await pressControl('Choose a file');
  await pressControl('Send');
  await screen.findByRole('button', { name: 'Kitchen' });
  await waitUntilTextIsGone('waiting to send');

  expect(await pullRecords(professional, 'documents')).toContainEqual(expect.objectContaining({ name: 'Kitchen' }));
});

test('a refused first message stays reachable from the thread list', async () => {
  const { renter, professional, listing } = await createThreadScenario({ renter: await createRenterWithPreference() });
  await renderApp({ user: renter, path: `/listing-conversation/${listing.id}` });
  await screen.findByText('Ask about this home');
  await professional.api.listings.archive({ id: listing.id });
  await sendText('Is there a cellar?');
  await screen.findByText('Not sent');

  router.back();
  await pressControl('Messages');
  await pressControl(THREAD_LABEL);

  expect(await screen.findByText('Is there a cellar?')).toBeOnTheScreen();
});

test('revocation replaces the composer with a banner', async () => {
  const { professional } = await openThread();

  await revokeProfessional(professional);

  expect(await screen.findByText(/this thread is read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('nothing can be sent under "Session expired"', async () => {
  const { device } = await openThread();
  await fillField('Write a message', 'Hello');
  device.network.setState('offline');
  device.network.intercept('/sessions/refresh', () => Promise.reject(new TypeError('Network request failed')));
  getTestServer().clock.advance(HOUR_MS);

  device.network.setState('online');

  expect(await screen.findByText('Session expired')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('sign-out warns about an unsent message', async () => {
  const { device } = await openThread('professional');
  device.network.setState('offline');
  await sendText('Yes, it is');
  await screen.findByText('waiting to send');

  router.back();
  await pressControl('Account');
  await pressControl('Sign out');

  expect(device.dialogs.confirm.mock.lastCall[0].message).toBe("1 message hasn't been sent. Signing out deletes it.");
});

test('reporting an issue takes two taps from Home', async () => {
  const { renter, professional } = await createTenancy();
  await renderApp({ user: renter, path: '/home' });

  await pressControl('Report an issue');
  // A field without the focus would cost a third tap.
  expect(await screen.findByLabelText("What's wrong?")).toHaveProp('autoFocus', true);
  await fillField("What's wrong?", 'The lift is stuck');
  await pressControl('Send report');
  await screen.findByRole('button', { name: 'Resolve' });

  expect(await pullRecords(professional, 'conversations')).toContainEqual(
    expect.objectContaining({ issueTitle: 'The lift is stuck', issueStatus: 'open', isUnread: true }),
  );
});

test('the owner resolves an issue from the dashboard', async () => {
  const { renter, professional, listing } = await createTenancy();
  await createIssue(renter, listing, { title: 'No hot water' });
  await renderApp({ user: professional });

  await pressControl(/No hot water/);
  await pressControl('Resolve');

  expect(await screen.findByText('Issue resolved')).toBeOnTheScreen();
});

test("an issue leaves the dashboard when its renter's account is deleted", async () => {
  const { renter, professional, listing } = await createTenancy();
  await createIssue(renter, listing);
  await renderApp({ user: professional });
  await screen.findByText('Open issues');

  await renter.api.privacy.deleteAccount({ code: await requestCode(renter.email, 'delete_account') });

  await waitUntilTextIsGone('Open issues');
  expect(screen.queryByText(/No hot water/)).toBeNull();
});
