import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app-providers';
import type { Services } from '@/services/services';

/** Starts the app. `accessory` renders below the screens, inside the providers. */
export function registerApp(services: Services, accessory?: ReactNode): void {
  void preventAutoHideAsync();
  const routes = require.context('./app');

  registerRootComponent(function App() {
    return (
      <AppProviders services={services}>
        <ExpoRoot context={routes} />
        {accessory}
      </AppProviders>
    );
  });
}
