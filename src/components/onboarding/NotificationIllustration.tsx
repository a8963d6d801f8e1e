import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FaceImage } from '@/components/ui/FaceImage';
import { Icon } from '@/components/ui/Icon';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useFreeHeight } from '@/hooks/useFreeHeight';
import { useUser } from '@/hooks/useUser';
import { getPhotoImage } from '@/lib/files/images';

const MAX_ARCH_WIDTH = 200;
const CONTENT_HEIGHT = 430;

/** The user's photo in the arch, with a bell badge. */
export function NotificationIllustration({ isBlocked }: { isBlocked: boolean }): ReactElement {
  const styles = useStyles();
  const { photo } = useUser();
  const width = Math.min(MAX_ARCH_WIDTH, 0.7 * useFreeHeight(CONTENT_HEIGHT));
  return (
    <View aria-hidden style={styles.container}>
      <View>
        <PortraitFrame isHighlighted width={width}>
          <FaceImage image={photo && getPhotoImage(photo)} width={width} />
        </PortraitFrame>
        <View style={[styles.badge, { padding: 0.07 * width }]}>
          <Icon icon={isBlocked ? BellOff : BellRing} color="onAccent" size={0.16 * width} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
