import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useCountdown } from '@/hooks/useCountdown';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { findSkipReason } from '@/lib/portraits/skipReason';

import { EmptyReveal } from './EmptyReveal';
import { SetupButton } from './SetupButton';

export function FirstRevealCountdown(): ReactElement {
  const countdown = useCountdown(useOpenWeek().endsAt);
  const skipReason = findSkipReason(useUser());
  return (
    <EmptyReveal
      icon={Hourglass}
      title={translate('reveal.first.title', { countdown })}
      message={translate(`reveal.first.${skipReason ?? 'message'}`)}
    >
      <SetupButton />
      {!skipReason && (
        <Button label={translate('reveal.first.action')} onPress={() => router.navigate('/')} />
      )}
    </EmptyReveal>
  );
}
