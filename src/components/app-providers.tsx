import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from '@/context/appearance-context';
import { ServicesContext } from '@/context/services-context';
import type { Services } from '@/services/services';

import { StartupGate } from './startup/startup-gate';
import { DialogProvider } from './ui/dialog-provider';
import { SnackbarProvider } from './ui/snackbar-provider';

export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppearanceProvider>
              <DialogProvider>
                <SnackbarProvider>
                  <StartupGate>{children}</StartupGate>
                </SnackbarProvider>
              </DialogProvider>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
