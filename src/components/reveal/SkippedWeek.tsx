import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement, ReactNode } from 'react';

import { useCountdown } from '@/hooks/useCountdown';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import type { SkipReason } from '@/lib/api/generated';
import { findSkipReason } from '@/lib/portraits/skipReason';

import { EmptyReveal } from './EmptyReveal';
import { SetupButton } from './SetupButton';

interface SkippedWeekProps {
  reason: SkipReason;
  children: ReactNode;
}

export function SkippedWeek({ reason, children }: SkippedWeekProps): ReactElement {
  const countdown = useCountdown(useOpenWeek().endsAt);
  const outlook = findSkipReason(useUser()) ? 'unresolved' : 'resolved';
  return (
    <EmptyReveal
      icon={EyeOff}
      title={translate('reveal.skipped.title')}
      message={translate(`reveal.skipped.${outlook}`, {
        reason: translate(`reveal.skipped.${reason}`),
        countdown,
      })}
    >
      <SetupButton />
      {children}
    </EmptyReveal>
  );
}
