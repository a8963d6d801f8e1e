import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';

export default function WelcomeRoute(): ReactElement {
  return <WelcomeScreen />;
}
