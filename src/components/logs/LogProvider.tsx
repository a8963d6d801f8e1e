import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { LogEngineContext } from '@/hooks/useLogEngine';
import { useLogSync } from '@/hooks/useLogSync';
import { useSession } from '@/hooks/useSession';
import { translate } from '@/i18n';
import type { Session } from '@/lib/auth/sessionStore';
import { createLogApi } from '@/lib/logs/logApi';
import { LogEngine } from '@/lib/logs/logEngine';
import { createLogStorage } from '@/lib/logs/logStorage';
import { showToast } from '@/lib/toastStore';

async function loadEngine(session: Session): Promise<LogEngine> {
  const storage = createLogStorage(session.accountId, () =>
    showToast({ message: translate('logEntry.queueLost') }),
  );
  return new LogEngine(await storage.readState(), {
    api: createLogApi(session.client),
    storage,
    isOnline: () => onlineManager.isOnline(),
    isSessionActive: session.isActive,
    onStorageError: () => showToast({ message: translate('logEntry.storageError') }),
  });
}

function LogSync(): null {
  useLogSync();
  return null;
}

/** Renders its children once the stored logs are read, so that no write overwrites the queue. */
export function LogProvider({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  const [engine, setEngine] = useState<LogEngine | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    if (error) {
      return;
    }
    const loading = loadEngine(session);
    loading.then(setEngine, setError);
    return () => void loading.then((loadedEngine) => loadedEngine.stop(), setError);
  }, [session, error]);

  if (!engine) {
    return <Screen>{error && <LoadError error={error} onRetry={() => setError(null)} />}</Screen>;
  }
  return (
    <LogEngineContext value={engine}>
      <LogSync />
      {children}
    </LogEngineContext>
  );
}
