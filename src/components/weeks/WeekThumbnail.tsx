import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getArchHeight } from '@/components/ui/arch';
import { FaceImage } from '@/components/ui/FaceImage';
import { Icon } from '@/components/ui/Icon';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { createStyleHook } from '@/hooks/useColors';
import type { Week } from '@/lib/api/generated';
import { getThumbnailImage } from '@/lib/files/images';
import { getWeekState } from '@/lib/weeks/weekState';
import type { WeekState } from '@/lib/weeks/weekState';

const THUMBNAIL_WIDTH = 50;

/** A ready week lacks a Prediction only after its portraits were deleted. */
const PLACEHOLDER_ICONS: Record<WeekState, LucideIcon> = {
  ready: ImageOff,
  rendering: Sparkles,
  delayed: CloudAlert,
  skipped: EyeOff,
};

interface WeekThumbnailProps {
  week: Week;
  /** Blurs it fully, so that the first viewing stays a surprise. */
  isConcealed?: boolean;
}

export function WeekThumbnail({ week, isConcealed = false }: WeekThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <PortraitFrame width={THUMBNAIL_WIDTH}>
      {week.predictionId ? (
        <FaceImage
          image={getThumbnailImage(week.predictionId)}
          width={getArchHeight({ width: THUMBNAIL_WIDTH })}
          completeness={isConcealed ? 0 : week.completeness}
        />
      ) : (
        <View style={styles.placeholder}>
          <Icon icon={PLACEHOLDER_ICONS[getWeekState(week)]} color="onCardMuted" />
        </View>
      )}
    </PortraitFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
}));
