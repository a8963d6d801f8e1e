import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SessionStoreProvider } from '@/components/account/SessionStoreProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_FILES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { useSessionState } from '@/hooks/useSession';

void SplashScreen.preventAutoHideAsync();

function RootNavigator(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const { isRestored, session } = useSessionState();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={session !== null}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={session === null}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  const background = useColors().backgroundBottom;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...DarkTheme, colors: { ...DarkTheme.colors, background } }}>
        <SessionStoreProvider>
          <StatusBar style="light" />
          <RootNavigator />
          <ToastHost />
        </SessionStoreProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
