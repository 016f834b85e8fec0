import * as Sentry from '@sentry/react-native';
import { startMonitoring } from './monitoring';

const dsn = 'http://key@127.0.0.1/1';
const privateValues = ['rita@example.com', 'C01X00T47', 'secret-token', 'signature=c0ffee'];
const privateText = privateValues.join(' ');

function startWithTransport(send) {
  return startMonitoring({ dsn, transport: () => ({ send, flush: async () => true }) });
}

/** Returns the envelope that the SDK hands to its transport after `report`. */
async function captureEnvelope(report) {
  const send = jest.fn().mockResolvedValue({});
  report(startWithTransport(send));
  await Sentry.flush();
  return send.mock.calls[0][0];
}

test('Sentry is not started without a DSN', () => {
  startMonitoring({ dsn: undefined });

  expect(Sentry.getClient()).toBeUndefined();
});

test('an event holds the type of the error and the preceding breadcrumbs', async () => {
  const breadcrumb = { category: 'upload', message: 'started', data: { sizeBytes: 2048 } };

  const [, [[, event]]] = await captureEnvelope((monitoring) => {
    monitoring.addBreadcrumb(breadcrumb);
    monitoring.captureError(new RangeError('Out of range'));
  });

  expect(event).toMatchObject({ exception: { values: [{ type: 'RangeError' }] }, breadcrumbs: [breadcrumb] });
});

test('an event holds no personal field, file content, token or signed URL', async () => {
  const envelope = await captureEnvelope((monitoring) => {
    Sentry.setUser({ email: privateText });
    Sentry.setExtra('file', privateText);
    Sentry.addBreadcrumb({ category: 'console', message: privateText });
    monitoring.addBreadcrumb({ category: 'upload', message: 'failed', data: { url: privateText } });
    monitoring.captureError(new Error(`Upload failed\nhttps://127.0.0.1/files/1?${privateText}`));
  });

  expect(privateValues.filter((value) => JSON.stringify(envelope).includes(value))).toEqual([]);
});

test('reporting continues after Sentry was unreachable', async () => {
  const send = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const monitoring = startWithTransport(send);

  monitoring.captureError(new Error('First'));
  await Sentry.flush();
  monitoring.captureError(new Error('Second'));
  await Sentry.flush();

  expect(send).toHaveBeenCalledTimes(2);
});
