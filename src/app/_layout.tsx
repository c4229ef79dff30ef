import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { BackgroundTasks } from '@/components/settings/background-tasks';
import { useTheme } from '@/context/appearance-context';

export { RenderError as ErrorBoundary } from '@/components/startup/render-error';

// A deep link opens on top of the tabs, so that Back leads to them.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={navigationTheme}>
      {/* No screen is a native modal: one would cover the app's dialogs and snackbar on iOS. */}
      <Stack screenOptions={{ headerShown: false }} />
      <BackgroundTasks />
    </ThemeProvider>
  );
}
