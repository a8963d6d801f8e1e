import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { DriftBadge } from '@/components/ui/DriftBadge';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';

export function RevealBadge({ week }: { week: Week }): ReactElement {
  if (week.loggedCount === 0) {
    return <Badge label={translate('drift.noData')} color="onBackgroundMuted" />;
  }
  if (week.drift === null) {
    return <Badge label={translate('reveal.firstWeek')} color="onBackgroundMuted" />;
  }
  return <DriftBadge drift={week.drift} surface="background" />;
}
