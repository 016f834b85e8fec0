import { join } from 'node:path';
import type { TestUser } from '@rental/server/testing/factories/accounts';
import { render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { restoreSession } from '../src/data/session';
import { Root } from '../src/root';
import { createFakeDevice, type FakeDevice } from './fake-device';

interface RenderOptions {
  /** Starts signed in as this user. */
  user?: TestUser;
  /** Opens this screen on top of the start tab. */
  path?: string;
  device?: FakeDevice;
}

/** Renders the whole app, with its real routes and real SQLite, against the test server. */
export async function renderApp({ user, path, device = createFakeDevice() }: RenderOptions = {}): Promise<FakeDevice> {
  if (user) {
    const session = await restoreSession({ secureStorage: device.secureStorage, onStart: jest.fn(), onEnd: jest.fn() });
    await session.start({ user, tokens: user.tokens });
  }
  await render(<Root services={device} routes={getMockContext(join(__dirname, '../src/app'))} />);
  if (path) {
    await waitFor(() => screen.getByRole(/^(tab|button)$/, { selected: true, includeHiddenElements: true }));
    router.navigate(path);
  }
  return device;
}
