import { useQuery } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useImageQueryFactory } from '@/hooks/useCachedImage';
import { useFirstViewing } from '@/hooks/useFirstViewing';
import { useWeekPortraits } from '@/hooks/useWeekPortraits';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';
import type { Horizon, Portrait, Week } from '@/lib/api/generated';
import { getFullImage } from '@/lib/files/images';
import { findPortrait } from '@/lib/portraits/triptych';
import type { Triptych } from '@/lib/portraits/triptych';

import { EmptyTriptych } from './EmptyTriptych';
import { RenderButton } from './RenderButton';
import { StageMessage } from './StageMessage';
import { computeTileSize, useTriptychWidth } from './triptychLayout';
import { TriptychView } from './TriptychView';

const LABEL_ROW_HEIGHT = 24;

interface StageProps {
  week: Week;
  horizon: Horizon;
  /** Undefined until the week's portraits have loaded. */
  triptych: Triptych | undefined;
  isFocused: boolean;
  onOpen: (portrait: Portrait) => void;
}

/** The selected horizon's triptych, or the reason that it cannot be shown. */
export function Stage({ week, horizon, triptych, isFocused, onOpen }: StageProps): ReactElement {
  const minHeight = computeTileSize('prediction', useTriptychWidth()).height + LABEL_ROW_HEIGHT;
  const prediction = triptych && findPortrait(triptych.portraits, 'prediction');
  const portraitsQuery = useWeekPortraits(week.id);
  const createImageQuery = useImageQueryFactory();
  const imageQuery = useQuery(createImageQuery(prediction ? getFullImage(prediction) : null));
  const isConcealed = useFirstViewing(week, isFocused && imageQuery.isSuccess);

  function renderContent(): ReactElement {
    const { error, isPaused, refetch } = triptych ? imageQuery : portraitsQuery;
    if (isPaused) {
      return (
        <StageMessage
          title={translate('reveal.notCached.title')}
          message={translate('reveal.notCached.message')}
        />
      );
    }
    if (error) {
      return (
        <StageMessage title={translate('common.loadFailedTitle')} message={describeError(error)}>
          <Button
            isCompact
            label={translate('common.retry')}
            icon={RefreshCw}
            onPress={() => refetch()}
          />
        </StageMessage>
      );
    }
    // `locked` is a response cached from before an upgrade, which is being refetched.
    if (!triptych || triptych.status === 'locked') {
      return <EmptyTriptych isPulsing />;
    }
    if (prediction) {
      return (
        <TriptychView
          triptych={triptych}
          prediction={prediction}
          isConcealed={isConcealed}
          onOpen={onOpen}
        />
      );
    }
    const status = triptych.status === 'ready' ? 'missing' : triptych.status;
    return (
      <StageMessage
        title={translate(`reveal.${status}.title`)}
        message={translate(`reveal.${status}.message`)}
        isPulsing={status === 'rendering'}
      >
        {status !== 'rendering' && (
          <RenderButton
            key={`${week.id}/${horizon}`}
            isCompact
            isRetry={status === 'delayed'}
            weekId={week.id}
            horizon={horizon}
          />
        )}
      </StageMessage>
    );
  }

  return <View style={[styles.stage, { minHeight }]}>{renderContent()}</View>;
}

const styles = StyleSheet.create({ stage: { marginTop: SPACING.lg, marginBottom: SPACING.sm } });
