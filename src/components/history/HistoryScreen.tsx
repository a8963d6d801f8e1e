import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CardSkeletons } from '@/components/ui/CardSkeletons';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useWeeks } from '@/hooks/useWeeks';
import { translate } from '@/i18n';

import { WeekList } from './WeekList';

function EmptyHistory(): ReactElement {
  const { data: weeks, error, isPaused, refetch } = useWeeks();
  if (weeks) {
    return (
      <StatusMessage
        icon={CalendarDays}
        title={translate('history.emptyTitle')}
        message={translate('history.emptyMessage')}
      >
        <Button label={translate('history.emptyAction')} onPress={() => router.navigate('/')} />
      </StatusMessage>
    );
  }
  if (error || isPaused) {
    return <LoadError error={error} onRetry={refetch} />;
  }
  return <CardSkeletons heights={[160, 360]} />;
}

export function HistoryScreen(): ReactElement {
  const { data: weeks } = useWeeks();
  if (weeks?.length) {
    return <WeekList weeks={weeks} />;
  }
  return (
    <Screen hasTabBar>
      <ScreenHeader eyebrow={translate('history.eyebrow')} title={translate('history.title')} />
      <EmptyHistory />
    </Screen>
  );
}
