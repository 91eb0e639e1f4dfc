import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { registerServices, type Services } from '@/data/services';
import { openLibrary } from '@/data/startup';

const routes = require.context('./app', true, /\.tsx$/);

/** Starts the app with `services`. An entry point may add a `footer` below every screen. */
export function startApp(services: Services, footer?: ReactNode): void {
  void preventAutoHideAsync();
  registerServices(services);
  void openLibrary();

  registerRootComponent(() => (
    <AppProviders>
      <ExpoRoot context={routes} />
      {footer}
    </AppProviders>
  ));
}
