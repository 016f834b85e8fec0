import { registerRootComponent } from 'expo';
import type { DeviceServices } from './device/device-services';
import { Root } from './root';

export function registerApp(services: DeviceServices): void {
  const routes = require.context('./app');
  registerRootComponent(() => <Root services={services} routes={routes} />);
}
