import '@expo/metro-runtime';

import { createHttpBackend } from '@/data/backend/http-backend';
import { startApp } from '@/start-app';

startApp({
  backend: createHttpBackend(process.env.EXPO_PUBLIC_API_URL ?? ''),
  // A store adapter that implements `Billing` goes here; see docs/phones.md.
  billing: null,
});
