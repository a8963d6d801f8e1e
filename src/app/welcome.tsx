import type { ReactElement } from 'react';

import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';

export default function WelcomeRoute(): ReactElement {
  return (
    <Screen>
      <Logo />
    </Screen>
  );
}
