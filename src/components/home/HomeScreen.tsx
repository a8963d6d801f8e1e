import type { ReactElement } from 'react';

import { usePortraitSetup } from '@/components/consent/usePortraitSetup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useSeenReveal } from '@/hooks/useSeenReveal';
import { useUser } from '@/hooks/useUser';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { useWeeks } from '@/hooks/useWeeks';
import { translate } from '@/i18n';
import { formatDate } from '@/lib/format';
import { findSkipReason } from '@/lib/portraits/skipReason';
import { getWeekState } from '@/lib/weeks/weekState';

import { CountdownPill } from './CountdownPill';
import { FirstRevealCard } from './FirstRevealCard';
import { HabitTiles } from './HabitTiles';
import { HomeNotices } from './HomeNotices';
import { LatestRevealCard } from './LatestRevealCard';
import { PortraitProgress } from './PortraitProgress';
import { PortraitSetupCard } from './PortraitSetupCard';
import { WeekCard } from './WeekCard';

export function HomeScreen(): ReactElement {
  const user = useUser();
  const week = useOpenWeek();
  const { loggedCount } = useWeekLogs();
  const { startSetup, consentSheet } = usePortraitSetup();
  const { isUnseen } = useSeenReveal();
  const { data: closedWeeks } = useWeeks();
  const latestWeek = closedWeeks?.[0];

  const skipReason = findSkipReason(user);
  const arePortraitsOn = skipReason === null;
  const revealCard = latestWeek && (
    <LatestRevealCard week={latestWeek} isUnseen={isUnseen(latestWeek)} />
  );
  const isRevealNews =
    latestWeek !== undefined &&
    (isUnseen(latestWeek) || ['rendering', 'delayed'].includes(getWeekState(latestWeek)));

  return (
    <Screen hasTabBar>
      <ScreenHeader
        eyebrow={formatDate(week.today, 'weekdayMonthDay')}
        title={translate('home.title')}
      >
        <CountdownPill endsAt={week.endsAt} arePortraitsOn={arePortraitsOn} />
      </ScreenHeader>
      <HomeNotices week={week} arePortraitsOn={arePortraitsOn} />
      {isRevealNews && revealCard}
      {skipReason && <PortraitSetupCard reason={skipReason} onPress={startSetup} />}
      {arePortraitsOn && user.photo && (
        <PortraitProgress photo={user.photo} loggedCount={loggedCount} />
      )}
      <HabitTiles date={week.defaultDate} />
      <WeekCard selectedDate={week.defaultDate} hasTotal={!arePortraitsOn} />
      {!isRevealNews && revealCard}
      {arePortraitsOn && closedWeeks?.length === 0 && <FirstRevealCard />}
      {consentSheet}
    </Screen>
  );
}
