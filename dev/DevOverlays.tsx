import type { PropsWithChildren, ReactElement } from 'react';

import { FakeStoreHost } from './billing/FakeStoreSheet';
import { PushBanner } from './push/PushBanner';

/** Wraps the app, and draws over it what the operating system would. */
export function DevOverlays({ children }: PropsWithChildren): ReactElement {
  return (
    <FakeStoreHost>
      {children}
      <PushBanner />
    </FakeStoreHost>
  );
}
