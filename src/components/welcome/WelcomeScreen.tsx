import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useFreeHeight } from '@/hooks/useFreeHeight';
import { useSessionState } from '@/hooks/useSession';
import { translate } from '@/i18n';

import { TriptychIllustration } from './TriptychIllustration';

const NARROW_WIDTH = 360;
const MAX_ILLUSTRATION_HEIGHT = 252;
/** The approximate heights of everything else, which the illustration leaves free. */
const CONTENT_HEIGHT = 380;
const NOTICE_HEIGHT = 72;

export function WelcomeScreen(): ReactElement {
  const { endReason } = useSessionState();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const hasNotice = endReason === 'expired' || endReason === 'accountDeleted';
  const freeHeight = useFreeHeight(CONTENT_HEIGHT + (hasNotice ? NOTICE_HEIGHT : 0));

  return (
    <Screen>
      <Logo />
      <View style={styles.hero}>
        <TriptychIllustration height={Math.min(MAX_ILLUSTRATION_HEIGHT, freeHeight)} />
        <Text
          role="heading"
          variant={isNarrow ? 'heading' : 'title'}
          isCentered
          style={styles.title}
        >
          {translate('welcome.title')}
        </Text>
        <Text variant={isNarrow ? 'body' : 'lead'} color="onBackgroundMuted" isCentered>
          {translate('welcome.message')}
        </Text>
      </View>
      {hasNotice && (
        <Notice
          icon={endReason === 'expired' ? LogOut : CircleCheck}
          message={translate(`welcome.${endReason}`)}
        />
      )}
      <Button
        icon={Mail}
        label={translate('welcome.signIn')}
        onPress={() => router.navigate('/sign-in')}
      />
      <Text variant="caption" color="onBackgroundMuted" isCentered>
        {translate('welcome.disclaimer')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  title: { marginTop: SPACING.lg },
});
