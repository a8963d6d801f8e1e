import type { ReactElement } from 'react';

import { UnknownLinkScreen } from '@/components/crash/UnknownLinkScreen';

export default function NotFoundRoute(): ReactElement {
  return <UnknownLinkScreen />;
}
