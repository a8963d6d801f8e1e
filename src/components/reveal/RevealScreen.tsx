import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useRevealWeek } from '@/hooks/useRevealWeek';
import { translate } from '@/i18n';
import { getErrorStatus } from '@/lib/api/errors';
import { hasPrediction } from '@/lib/portraits/driftWindow';

import { EmptyReveal } from './EmptyReveal';
import { EmptyTriptych } from './EmptyTriptych';
import { FirstRevealCountdown } from './FirstRevealCountdown';
import { formatWeekLabel } from './labels';
import { RevealedWeek } from './RevealedWeek';
import { UnrevealedWeek } from './UnrevealedWeek';

interface RevealScreenProps {
  /** Undefined selects the latest closed week. */
  weekId: string | undefined;
  isFocused: boolean;
  onSelectWeek: (weekId: string | undefined) => void;
}

function RevealSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton style={styles.selector} />
      <EmptyTriptych isPulsing />
      <Skeleton style={styles.panel} />
    </SkeletonGroup>
  );
}

export function RevealScreen({ weekId, isFocused, onSelectWeek }: RevealScreenProps): ReactElement {
  const { week, query } = useRevealWeek(weekId);

  function renderAbsence(): ReactElement {
    if (week) {
      return <UnrevealedWeek key={week.id} week={week} onSelectWeek={onSelectWeek} />;
    }
    if (query.data) {
      return <FirstRevealCountdown />;
    }
    if (getErrorStatus(query.error) === 404) {
      return (
        <EmptyReveal
          icon={CalendarX}
          title={translate('reveal.notFound.title')}
          message={translate('reveal.notFound.message')}
        >
          <Button
            label={translate('reveal.notFound.action')}
            onPress={() => onSelectWeek(undefined)}
          />
        </EmptyReveal>
      );
    }
    if (query.error || query.isPaused) {
      return <LoadError error={query.error} onRetry={query.refetch} />;
    }
    return <RevealSkeleton />;
  }

  return (
    <Screen isStage hasTabBar>
      {week && hasPrediction(week) ? (
        <RevealedWeek week={week} isFocused={isFocused} onSelectWeek={onSelectWeek} />
      ) : (
        <>
          <ScreenHeader
            eyebrow={week ? formatWeekLabel(week) : translate('reveal.schedule')}
            title={translate('tabs.reveal')}
          />
          {renderAbsence()}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xxxl },
  selector: { height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
  panel: { height: 136 },
});
