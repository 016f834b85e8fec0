import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';
import { screen, waitFor } from '@testing-library/react-native';

const { context, pushSender, runQueuedJobs } = getTestServer();
let user, device;

beforeEach(async () => {
  const { renter, professional, thread } = await createThreadScenario();
  await professional.api.notifications.markAllRead();
  await sendMessage(renter, thread);
  user = professional;
  device = createFakeDevice();
});

function waitForTokenCount(expectedCount) {
  return waitFor(async () => {
    const { rowCount } = await context.pool.query('SELECT FROM push_token WHERE token = $1', [device.push.token]);
    expect(rowCount).toBe(expectedCount);
  });
}

test('a notification in the list opens its thread', async () => {
  await renderApp({ user, device });

  await pressControl('Notifications, 1 unread');
  await pressControl('New message');

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

test('all notifications can be marked as read', async () => {
  await renderApp({ user, device, path: '/notifications' });

  await pressControl('Mark all as read');
  await waitUntilTextIsGone('Mark all as read');

  expect((await pullRecords(user, 'notifications')).filter(({ readAt }) => !readAt)).toEqual([]);
});

test('a category can be turned off', async () => {
  await renderApp({ user, device, path: '/notification-settings' });

  await pressControl('Payments');

  await waitFor(async () =>
    expect(await pullRecords(user, 'notificationSettings')).toMatchObject([{ disabledCategories: ['payments'] }]),
  );
});

test('granting the permission registers the phone', async () => {
  await renderApp({ user, device, path: '/notifications' });

  await pressControl('Turn on notifications');

  await waitForTokenCount(1);
});

test("blocking notifications in the phone's settings removes its token", async () => {
  await user.api.notifications.setPushToken({ token: device.push.token });
  device.push.permission = 'blocked';

  await renderApp({ user, device });

  await waitForTokenCount(0);
});

test('a push that launches the app opens its thread', async () => {
  await user.api.notifications.setPushToken({ token: device.push.token });
  await runQueuedJobs();
  device.push.open(pushSender.getMessagesTo(device.push.token)[0]);

  await renderApp({ user, device });

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
});

test('an open sheet does not cover the screen that a push opens', async () => {
  await user.api.notifications.setPushToken({ token: device.push.token });
  await runQueuedJobs();
  await renderApp({ user, device, path: '/account' });
  await pressControl('Language');
  await screen.findByText('Deutsch');

  device.push.open(pushSender.getMessagesTo(device.push.token)[0]);

  await screen.findByLabelText('Write a message');
  expect(screen.queryByText('Deutsch', { includeHiddenElements: true })).toBeNull();
});
