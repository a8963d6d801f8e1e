import { QueryClientProvider } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { translate } from '@/i18n';
import { createQueryClient } from '@/lib/api/queryCache';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen(): ReactElement {
  // No account's query client exists yet, and the forms' mutations need one.
  const [queryClient] = useState(createQueryClient);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const isOnline = useIsOnline();

  function goBack(): void {
    if (isCodeSent) {
      setIsCodeSent(false);
    } else {
      router.dismissTo('/welcome');
    }
  }
  useBackHandler(goBack);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <QueryClientProvider client={queryClient}>
      <Screen hasInput>
        <View style={styles.header}>
          <IconButton icon={ChevronLeft} label={translate('common.back')} onPress={goBack} />
          <View style={styles.logo}>
            <Logo />
          </View>
        </View>
        {!isOnline && <Notice icon={WifiOff} message={translate('signIn.offline')} />}
        {isCodeSent ? (
          <CodeForm email={email} onChangeEmail={goBack} />
        ) : (
          <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
        )}
      </Screen>
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  logo: { flex: 1, marginRight: MIN_TOUCH_SIZE },
});
