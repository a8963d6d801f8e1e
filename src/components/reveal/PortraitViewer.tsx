import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Text } from '@/components/ui/Text';
import { useCachedImage } from '@/hooks/useCachedImage';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import type { Portrait, Week } from '@/lib/api/generated';
import { getPhotoImage } from '@/lib/files/images';

import { FullScreenModal, MAX_MODAL_FONT_SCALE } from './FullScreenModal';
import { formatWeekLabel } from './labels';
import { PhotoComparison } from './PhotoComparison';
import { PortraitImage } from './PortraitImage';

const MAX_ASPECT_RATIO = 1.4;

interface PortraitViewerProps {
  week: Week;
  portrait: Portrait;
  onReport: () => void;
  onClose: () => void;
}

export function PortraitViewer({
  week,
  portrait,
  onReport,
  onClose,
}: PortraitViewerProps): ReactElement {
  const { photo } = useUser();
  const photoImage = photo && getPhotoImage(photo);
  const isPhotoAvailable = useCachedImage(photoImage) !== undefined;
  const variantName = translate(`variants.${portrait.variant}`);
  const horizonName = translate('reveal.horizonLong', { count: portrait.horizon });

  function renderPortrait(area: LayoutRectangle): ReactElement {
    const width = Math.min(area.width, area.height);
    const size = { width, height: Math.min(area.height, width * MAX_ASPECT_RATIO) };
    return (
      <PortraitFrame {...size}>
        <PortraitImage portrait={portrait} size={size} />
        {photoImage && isPhotoAvailable && (
          <PhotoComparison photo={photoImage} portraitLabel={horizonName} size={size} />
        )}
      </PortraitFrame>
    );
  }

  return (
    <FullScreenModal
      eyebrow={formatWeekLabel(week)}
      title={translate('reveal.viewer.title', { variant: variantName, horizon: horizonName })}
      action={<IconButton icon={Flag} label={translate('reveal.report.open')} onPress={onReport} />}
      renderContent={renderPortrait}
      onClose={onClose}
      footer={
        <>
          {(isPhotoAvailable || !photo) && (
            <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_MODAL_FONT_SCALE} isCentered>
              {translate(photo ? 'reveal.viewer.hint' : 'reveal.viewer.noPhotoHint')}
            </Text>
          )}
          <Text
            variant="footnote"
            maxFontSizeMultiplier={MAX_MODAL_FONT_SCALE}
            color="onBackgroundMuted"
            isCentered
          >
            {translate('common.disclaimer')}
          </Text>
        </>
      }
    />
  );
}
