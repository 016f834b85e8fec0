import { createDeviceServices } from './src/device/create-device-services';
import { registerApp } from './src/register-app';

registerApp(createDeviceServices());
