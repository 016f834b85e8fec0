import { createFakeDevice } from '@rental/mobile/testing/fake-device';
import { pressControl } from '@rental/mobile/testing/interactions';
import { renderApp } from '@rental/mobile/testing/render-app';
import { screen } from '@testing-library/react-native';

const error = new Error('Device failure');

function throwError() {
  throw error;
}

describe.each([
  ['a failed start-up', "The app couldn't start", (device) => jest.spyOn(device, 'openDatabase')],
  ['a crash', 'Something went wrong', (device) => device.links.subscribe],
])('%s', (_name, expectedTitle, getServiceMock) => {
  let device;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    device = { ...createFakeDevice(), monitoring: { captureError: jest.fn() } };
    getServiceMock(device).mockImplementationOnce(throwError);
    await renderApp({ device });
    await screen.findByText(expectedTitle);
  });

  test('is reported', () => {
    expect(device.monitoring.captureError).toHaveBeenCalledWith(error);
  });

  test('can be retried', async () => {
    await pressControl('Try again');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});
