import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AccountProvider } from '@/components/account/AccountProvider';
import { LogEntrySheetProvider } from '@/components/logEntry/LogEntrySheetProvider';
import { LogProvider } from '@/components/logs/LogProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { SessionStoreContext, useSessionState } from '@/hooks/useSession';
import type { User } from '@/lib/api/generated';
import { createSessionStore } from '@/lib/auth/sessionStore';
import type { Services } from '@/lib/services';

import { buildToken, buildUser } from './factories';
import { createFakeServices } from './fakeServices';
import { mockApi } from './mockApi';

interface RenderOptions {
  /** Null renders signed out. */
  user?: User | null;
  services?: Partial<Services>;
}

function SignedIn({ children }: { children: ReactElement }) {
  const { session } = useSessionState();
  return (
    session && (
      <AccountProvider session={session}>
        <LogProvider>
          <LogEntrySheetProvider>{children}</LogEntrySheetProvider>
        </LogProvider>
      </AccountProvider>
    )
  );
}

/** Renders `element` under the app's real providers. Query it with `findBy*`. */
export async function renderInApp(element: ReactElement, options: RenderOptions = {}) {
  const { user = buildUser() } = options;
  const services = createFakeServices(options.services);
  const sessionStore = createSessionStore(services);
  if (user) {
    mockApi.onGet('/me').reply(200, user);
    await sessionStore.getState().startSession(buildToken(user.id));
  }

  render(
    <ServicesContext value={services}>
      <SessionStoreContext value={sessionStore}>
        {user ? <SignedIn>{element}</SignedIn> : element}
        <ToastHost />
      </SessionStoreContext>
    </ServicesContext>,
  );
  await act(async () => undefined);
  return { services, sessionStore };
}
