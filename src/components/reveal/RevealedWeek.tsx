import Share from 'lucide-react-native/icons/share';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsPro } from '@/hooks/useIsPro';
import { usePortraitPreload } from '@/hooks/usePortraitPreload';
import { useWeekPortraits } from '@/hooks/useWeekPortraits';
import { useWeeks } from '@/hooks/useWeeks';
import { translate } from '@/i18n';
import type { Horizon, Week } from '@/lib/api/generated';
import { selectDriftWindow } from '@/lib/portraits/driftWindow';
import { FREE_HORIZON, selectTriptych } from '@/lib/portraits/triptych';

import { DriftPanel } from './DriftPanel';
import { HorizonSelector } from './HorizonSelector';
import { formatWeekLabel } from './labels';
import { RevealFooter } from './RevealFooter';
import { RevealOverlay } from './RevealOverlay';
import type { Overlay } from './RevealOverlay';
import { Stage } from './Stage';
import { TriptychNotice } from './TriptychNotice';
import { WeekActions } from './WeekActions';

interface RevealedWeekProps {
  week: Week;
  isFocused: boolean;
  onSelectWeek: (weekId: string) => void;
}

export function RevealedWeek({ week, isFocused, onSelectWeek }: RevealedWeekProps): ReactElement {
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const [selectedHorizon, setSelectedHorizon] = useState<Horizon>(FREE_HORIZON);
  const horizon = isPro ? selectedHorizon : FREE_HORIZON;

  const { data: weeks } = useWeeks();
  const windowWeeks = useMemo(() => selectDriftWindow(weeks ?? [], week), [weeks, week]);
  usePortraitPreload(windowWeeks, horizon);

  const { data: response } = useWeekPortraits(week.id);
  const triptych = response && selectTriptych(week, response, horizon, isPro);
  const portraits = triptych?.portraits ?? [];
  const hasPortraits = portraits.length > 0;

  // A push can change the week under an overlay, which must not then act on the new week.
  const [opened, setOpened] = useState<{ weekId: string; overlay: Overlay } | null>(null);
  if (opened && opened.weekId !== week.id) {
    setOpened(null);
  }
  const setOverlay = (overlay: Overlay | null): void =>
    setOpened(overlay && { weekId: week.id, overlay });

  return (
    <>
      <ScreenHeader
        eyebrow={formatWeekLabel(week)}
        title={translate('reveal.horizonTitle', { count: horizon })}
      >
        <IconButton
          icon={Share}
          label={translate('reveal.share.open')}
          isDisabled={!hasPortraits}
          onPress={() => setOverlay({ type: 'share' })}
        />
      </ScreenHeader>
      {!isOnline && <Notice icon={WifiOff} message={translate('reveal.offline')} />}
      <HorizonSelector value={horizon} onChange={setSelectedHorizon} />
      <Stage
        week={week}
        horizon={horizon}
        triptych={triptych}
        isFocused={isFocused}
        onOpen={({ variant }) => setOverlay({ type: 'viewer', variant })}
      />
      <DriftPanel
        week={week}
        tier={portraits[0]?.tier}
        windowWeeks={windowWeeks}
        onSelectWeek={onSelectWeek}
      />
      {triptych && (
        <TriptychNotice
          key={`${week.id}/${horizon}`}
          weekId={week.id}
          horizon={horizon}
          triptych={triptych}
          revisionStatus={response.revisionStatus}
        />
      )}
      <WeekActions week={week} response={response} />
      <RevealFooter
        onReport={
          hasPortraits ? () => setOverlay({ type: 'report', variant: 'prediction' }) : undefined
        }
        onDelete={() => setOverlay({ type: 'delete' })}
      />
      {opened && (
        <RevealOverlay
          overlay={opened.overlay}
          week={week}
          horizon={horizon}
          portraits={portraits}
          response={response}
          onChange={setOverlay}
        />
      )}
    </>
  );
}
