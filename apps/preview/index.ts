import '@expo/metro-runtime';
import { registerApp } from '@rental/mobile/src/register-app';
import { createBrowserServices } from './src/create-browser-services';

registerApp(createBrowserServices());
