import '@expo/metro-runtime';

import Constants from 'expo-constants';

import { createHttpBackend } from '@/data/backend/http-backend';
import { startApp } from '@/start-app';

import { DevControlsBar } from './dev-controls';
import { createStandInBackend } from './stand-in-backend';
import { standInBilling } from './stand-in-billing';

// A phone reaches the API on the host that serves its bundle. Without a port, as in the browser
// journeys, the API is the page's own origin.
const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;
const apiUrl = apiPort ? `http://${apiHost}:${apiPort}` : '';

startApp(
  { backend: createStandInBackend(createHttpBackend(apiUrl)), billing: standInBilling },
  <DevControlsBar />,
);
