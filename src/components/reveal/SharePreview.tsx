import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LayoutRectangle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/i18n';
import { writeShareCard } from '@/lib/portraits/shareCard';

import { FullScreenModal } from './FullScreenModal';
import { formatWeekLabel } from './labels';
import { SHARE_CARD_SIZE, ShareCard } from './ShareCard';
import type { ShareCardContent } from './ShareCard';

interface SharePreviewProps extends ShareCardContent {
  onClose: () => void;
}

export function SharePreview({ onClose, ...content }: SharePreviewProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  const session = useSession();
  const cardRef = useRef<View>(null);
  const [displayedIds, setDisplayedIds] = useState<string[]>([]);
  // The button waits for the capture only, because `shareFile` may never settle.
  const sharing = useMutation({
    mutationFn: (uri: string) => services.sharing.shareFile(uri, 'image/jpeg'),
  });
  const capture = useMutation({
    mutationFn: (card: View) => writeShareCard(card, session, services),
    onSuccess: (uri) => sharing.mutate(uri),
  });
  const isCardComplete = content.portraits.every(({ id }) => displayedIds.includes(id));

  // The card is laid out at full size for the capture, and only drawn smaller.
  function renderCard({ width, height }: LayoutRectangle): ReactElement {
    const scale = Math.min(width / SHARE_CARD_SIZE.width, height / SHARE_CARD_SIZE.height);
    return (
      <View
        accessible
        role="img"
        aria-label={translate('reveal.share.cardLabel')}
        style={[styles.frame, { transform: [{ scale }] }]}
      >
        <ShareCard
          ref={cardRef}
          {...content}
          onPortraitDisplay={(id) => setDisplayedIds((ids) => [...ids, id])}
        />
      </View>
    );
  }

  return (
    <FullScreenModal
      eyebrow={formatWeekLabel(content.week)}
      title={translate('reveal.share.title')}
      renderContent={renderCard}
      onClose={onClose}
      footer={
        <>
          {(capture.isError || sharing.isError) && (
            <InlineError color="onBackgroundError" message={translate('reveal.share.failed')} />
          )}
          <Button
            label={translate(isCardComplete ? 'reveal.share.send' : 'reveal.share.waiting')}
            icon={Share}
            isDisabled={!isCardComplete}
            isLoading={capture.isPending}
            onPress={() => cardRef.current && capture.mutate(cardRef.current)}
          />
        </>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADIUS.tabBar,
    borderWidth: 1,
    borderColor: colors.panelBorder,
  },
}));
