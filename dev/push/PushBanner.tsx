import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { hideBanner, openBanner, useBannerStore } from './bannerNotifier';

const BANNER_DURATION_MS = 10_000;

/** Stands in for the system's notification banner. */
export function PushBanner(): ReactElement | null {
  const styles = useStyles();
  const message = useBannerStore((state) => state.message);

  useEffect(() => {
    if (!message) {
      return;
    }
    const timeout = setTimeout(hideBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View role="alert" aria-label="Notification" style={styles.banner}>
      <Touchable onPress={() => openBanner(message)} style={styles.content}>
        <IconSquare icon={Sparkles} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" color="onCard">
            {message.title}
          </Text>
          <Text variant="caption" color="onCardMuted">
            {message.body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss notification"
        color="onCardMuted"
        fill={null}
        onPress={hideBanner}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.inset,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
  },
  texts: { flex: 1 },
}));
