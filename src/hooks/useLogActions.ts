import { useMemo } from 'react';

import { createLogActions } from '@/lib/logs/logActions';
import type { LogActions } from '@/lib/logs/logActions';

import { useLogEngine } from './useLogEngine';

export function useLogActions(): LogActions {
  const engine = useLogEngine();
  return useMemo(() => createLogActions(engine, () => new Date()), [engine]);
}
