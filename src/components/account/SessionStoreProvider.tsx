import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { SessionStoreContext } from '@/hooks/useSession';
import { createSessionStore } from '@/lib/auth/sessionStore';

export function SessionStoreProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));

  useEffect(() => {
    void store.getState().restoreSession();
  }, [store]);

  return <SessionStoreContext value={store}>{children}</SessionStoreContext>;
}
