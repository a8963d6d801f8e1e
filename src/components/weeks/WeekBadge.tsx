import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { DriftBadge } from '@/components/ui/DriftBadge';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { getWeekState } from '@/lib/weeks/weekState';

/** The one thing to know about a week, on a card. A first week has no badge. */
export function WeekBadge({ week }: { week: Week }): ReactElement | null {
  switch (getWeekState(week)) {
    case 'skipped':
      return <Badge label={translate('history.skipped')} color="onCardMuted" />;
    case 'delayed':
      return <Badge label={translate('history.delayed')} color="warning" icon={CloudAlert} />;
    case 'rendering':
      return <Badge label={translate('history.rendering')} color="onCardMuted" icon={Clock} />;
    case 'ready':
      if (week.loggedCount === 0) {
        return <Badge label={translate('drift.noData')} color="onCardMuted" />;
      }
      return week.drift && <DriftBadge drift={week.drift} surface="card" />;
  }
}
