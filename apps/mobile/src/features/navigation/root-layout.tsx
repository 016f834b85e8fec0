import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useRuntime } from '../../data/use-runtime';
import { useColors } from '../../ui/theme';
import { PendingLinkProvider } from './pending-link';
import { stackOptions } from './stack-options';

function useNavigationTheme(): Theme {
  const { accent, background, text, border, danger } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { primary: accent, background, card: background, text, border, notification: danger },
  };
}

export function RootLayout(): ReactNode {
  const isSignedIn = useStore(useRuntime().session.store, (state) => state.credentials !== null);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={useNavigationTheme()}>
          <PendingLinkProvider>
            <StatusBar />
            <Stack screenOptions={stackOptions}>
              <Stack.Protected guard={isSignedIn} redirectTo="(signed-out)/welcome">
                <Stack.Screen name="(signed-in)" options={{ headerShown: false }} />
              </Stack.Protected>
              <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(signed-out)/welcome" options={{ headerShown: false }} />
                <Stack.Screen name="(signed-out)/code" />
              </Stack.Protected>
            </Stack>
          </PendingLinkProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
