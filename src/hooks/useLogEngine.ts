import { createContext } from 'react';

import type { LogEngine } from '@/lib/logs/logEngine';

import { useRequiredContext } from './useRequiredContext';

export const LogEngineContext = createContext<LogEngine | null>(null);

export function useLogEngine(): LogEngine {
  return useRequiredContext(LogEngineContext, 'LogEngineContext');
}
