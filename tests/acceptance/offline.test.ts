import { fillField, pressControl, waitUntilTextIsGone } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { createThreadScenario, sendMessage } from '@rental/server/testing/factories/conversations';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { createRenterWithPreference } from '@rental/server/testing/factories/matches';
import { createTenancy } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { screen, waitFor } from '@testing-library/react-native';

async function sendFirstMessage(networkState) {
  const { renter, professional, listing } = await createThreadScenario({ renter: await createRenterWithPreference() });
  const device = await renderApp({ user: renter, path: `/listings/${listing.id}` });
  await pressControl('Message');
  await fillField('Write a message', 'Can I see it on Friday?');
  device.network.setState(networkState);
  await pressControl('Send');
  await screen.findByText('waiting to send');
  return { professional, device };
}

test.each(['offline', 'unreachable'])(
  'check 10: a message shows "waiting to send" while %s, and is delivered after reconnecting',
  async (networkState) => {
    const { professional, device } = await sendFirstMessage(networkState);
    expect(await pullRecords(professional, 'messages')).toEqual([]);

    device.network.setState('online');
    await waitUntilTextIsGone('waiting to send');

    expect(await pullRecords(professional, 'messages')).toMatchObject([{ text: 'Can I see it on Friday?' }]);
  },
);

test('a waiting message survives a restart', async () => {
  const { device } = await sendFirstMessage('offline');

  await screen.unmount();
  await renderApp({ device, path: '/messages' });

  expect(await screen.findByText('You: Can I see it on Friday?')).toBeOnTheScreen();
});

describe('a cold start', () => {
  let device;

  /** Uses the app online once, without opening anything but Matches. */
  beforeAll(async () => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    const tenant = await createRenterWithPreference({ minBeds: 3 });
    const { renter, professional, listing } = await createTenancy({ renter: tenant });
    await sendMessage(
      professional,
      { listingId: listing.id, renterId: renter.id, issueId: null },
      { text: 'Welcome!' },
    );
    const match = await createActiveListing(professional, { title: 'Loft', description: 'High ceilings.', beds: 3 });
    device = await renderApp({ user: renter, path: '/matches' });
    const database = await device.openDatabase();
    await waitFor(async () =>
      expect(await database.query('SELECT key FROM stored_value')).toContainEqual({ key: `listing:${match.id}` }),
    );
    await screen.unmount();
  });

  describe.each(['offline', 'unresponsive'])('on a network that is %s', (networkState) => {
    test.each([
      { content: 'a match and its details', controls: ['Matches', 'Loft'], text: 'High ceilings.' },
      { content: 'the Vault list', controls: ['Home', /Vault/], text: 'Passport' },
      { content: 'a thread', controls: [/^Messages/, /^Paul Weber, /], text: 'Welcome!' },
      { content: 'the applications', controls: [/^Applications/], text: 'Bright flat by the canal' },
      { content: 'Home', controls: ['Home'], text: /Paul-Lincke-Ufer 12/ },
    ])('shows $content', async ({ controls, text }) => {
      device.network.setState(networkState);
      await renderApp({ device });

      for (const control of controls) {
        await pressControl(control);
      }

      expect(await screen.findByText(text)).toBeOnTheScreen();
    });
  });

  test('without a network shows the offline banner', async () => {
    device.network.setState('offline');

    await renderApp({ device, path: '/home' });
    // The loading screen has a banner too, which goes when Home replaces it.
    await screen.findByText(/Paul-Lincke-Ufer 12/);

    expect(await screen.findByText("You're offline. Showing saved information.")).toBeOnTheScreen();
  });
});
