import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from './files';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: async () => ({ assets: [] }) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create: jest.fn() })),
  File: Object.assign(jest.fn(), { downloadFileAsync: async () => ({ uri: 'file:///Scan.jpg' }) }),
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("only Android's share sheet is given the MIME type", async () => {
  const expectedOptions = Platform.select({ android: { mimeType: 'image/jpeg' }, default: {} });

  await files.shareDownload('https://example.com/scan', { name: 'Scan.jpg', mime: 'image/jpeg' });

  expect(shareAsync).toHaveBeenCalledWith('file:///Scan.jpg', expectedOptions);
});

test("only iOS waits for the photo picker's dismissal", async () => {
  const startTimeMs = Date.now();
  const durationMs = files.pick('library', { maxCount: 1, mimeTypes: [] }).then(() => Date.now() - startTimeMs);

  await jest.runAllTimersAsync();

  expect(await durationMs).toBe(Platform.select({ ios: 600, default: 0 }));
});
