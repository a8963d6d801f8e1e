import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountEffects } from '@/components/account/AccountEffects';
import { AccountProvider } from '@/components/account/AccountProvider';
import { LogEntrySheetProvider } from '@/components/logEntry/LogEntrySheetProvider';
import { LogProvider } from '@/components/logs/LogProvider';
import { SheetUnderlay } from '@/components/ui/SheetUnderlay';
import { useSessionState } from '@/hooks/useSession';
import { useUser } from '@/hooks/useUser';

export const unstable_settings = { anchor: '(tabs)' };

function AccountNavigator(): ReactElement {
  const { onboardingDone } = useUser();
  // On iOS this slide is the library's own animation, which ignores Reduce Motion.
  const animation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={onboardingDone}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="deep-dive/[weekId]" />
        <Stack.Screen name="paywall" options={{ animation }} />
        <Stack.Screen name="photo" options={{ animation }} />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone}>
        <Stack.Screen name="onboarding/index" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AccountLayout(): ReactElement | null {
  const { session } = useSessionState();
  if (!session) {
    return null;
  }
  // A sheet renders at BottomSheetModalProvider, so it sees only the providers above that.
  return (
    <AccountProvider key={session.token} session={session}>
      <LogProvider>
        <BottomSheetModalProvider>
          <AccountEffects />
          <LogEntrySheetProvider>
            <SheetUnderlay>
              <AccountNavigator />
            </SheetUnderlay>
          </LogEntrySheetProvider>
        </BottomSheetModalProvider>
      </LogProvider>
    </AccountProvider>
  );
}
