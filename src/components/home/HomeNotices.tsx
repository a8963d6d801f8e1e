import { isSunday } from 'date-fns/isSunday';
import { parseISO } from 'date-fns/parseISO';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MoonStar from 'lucide-react-native/icons/moon-star';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useWeekLogs } from '@/hooks/useWeekLogs';
import { translate } from '@/i18n';
import type { OpenWeek } from '@/lib/weeks/calendar';

import { RejectedEntryCard } from './RejectedEntryCard';

interface HomeNoticesProps {
  week: OpenWeek;
  arePortraitsOn: boolean;
}

export function HomeNotices({ week, arePortraitsOn }: HomeNoticesProps): ReactElement {
  const isOnline = useIsOnline();
  const { status: permissionStatus } = useNotificationPermission();
  const { pendingCount, rejectedEntries } = useWeekLogs();
  const isBeforeSundayClose = isSunday(parseISO(week.today)) && !week.isSundayEvening;
  const lacksPermission = permissionStatus !== undefined && permissionStatus !== 'granted';

  return (
    <>
      {!isOnline && (
        <Notice
          icon={CloudOff}
          message={
            pendingCount > 0
              ? translate('home.offlinePending', { count: pendingCount })
              : translate('home.offline')
          }
        />
      )}
      {week.isSundayEvening && (
        <Notice icon={MoonStar} message={translate('logEntry.sundayEvening')} />
      )}
      {isBeforeSundayClose && lacksPermission && (
        <Notice
          icon={BellOff}
          message={translate(arePortraitsOn ? 'home.sundayBanner' : 'home.sundayTrackerBanner')}
        />
      )}
      {rejectedEntries.map((entry) => (
        <RejectedEntryCard key={entry.id} entry={entry} targetDate={week.defaultDate} />
      ))}
    </>
  );
}
