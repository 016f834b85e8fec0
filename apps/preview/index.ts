import '@expo/metro-runtime';
import { registerApp } from '@rental/mobile/src/register-app';
import { keepCoveredScreensInLayout } from './src/covered-screens';
import { createBrowserServices } from './src/create-browser-services';

keepCoveredScreensInLayout();
registerApp(createBrowserServices());
