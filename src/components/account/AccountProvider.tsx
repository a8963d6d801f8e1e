import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { SessionContext } from '@/hooks/useSession';
import { UserContext, useUserQuery } from '@/hooks/useUser';
import { createPersistOptions, createQueryClient } from '@/lib/api/queryCache';
import type { Session } from '@/lib/auth/sessionStore';

function UserProvider({ children }: PropsWithChildren): ReactElement {
  const isRestoring = useIsRestoring();
  const { data: user, error, isPaused, refetch } = useUserQuery();

  if (user) {
    return <UserContext value={user}>{children}</UserContext>;
  }
  if (error || isPaused) {
    return (
      <Screen>
        <LoadError error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return <Screen>{!isRestoring && <HomeSkeleton />}</Screen>;
}

interface AccountProviderProps extends PropsWithChildren {
  session: Session;
}

/** Holds one account's server state. Key it by session, so that none reaches the next. */
export function AccountProvider({ session, children }: AccountProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(session.accountId, session.isActive),
  );

  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <UserProvider>{children}</UserProvider>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}
