import { hide as hideNativeSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AbandonDatabaseContext } from '@/context/abandon-database-context';
import { useTheme } from '@/context/appearance-context';
import { DatabaseProvider } from '@/context/database-context';
import { SettingsProvider } from '@/context/settings-context';
import { useDatabaseStartup } from '@/hooks/use-database-startup';

import { Splash } from './splash';
import { StartupError } from './startup-error';

/** Shows the splash while the database opens, and its children once it has. */
export function StartupGate({ children }: PropsWithChildren) {
  const { colors, scheme } = useTheme();
  const { state, retryStartup, abandonDatabase } = useDatabaseStartup();

  useEffect(() => {
    if (state.status !== 'opening') hideNativeSplash();
  }, [state.status]);

  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {state.status === 'ready' && (
        <DatabaseProvider database={state.database}>
          <SettingsProvider initialSettings={state.settings}>
            <AbandonDatabaseContext value={abandonDatabase}>{children}</AbandonDatabaseContext>
          </SettingsProvider>
        </DatabaseProvider>
      )}
      {state.status === 'failed' && <StartupError error={state.error} onRetry={retryStartup} />}
      {state.status === 'opening' && <Splash />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
