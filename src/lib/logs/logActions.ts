import { randomUUID } from 'expo-crypto';

import type { HabitLogInput } from '@/lib/api/generated';

import type { RejectedEntry } from './entries';
import type { LogEngine } from './logEngine';
import { discardRejection, getCurrentVersion, getEntryKey, queueWrite } from './logState';
import type { LogVersion } from './logState';

export type NewLog = Pick<HabitLogInput, 'date' | 'type' | 'value'>;
export type Undo = () => void;

/** Each action takes effect at once, whatever the network does. */
export interface LogActions {
  /** A sleep log replaces that date's previous one. */
  addLog: (log: NewLog) => Undo;
  editLog: (entry: LogVersion, value: number) => Undo;
  deleteLog: (entry: LogVersion) => Undo;
  moveRejectedLog: (entry: RejectedEntry, date: string) => void;
  discardRejectedLog: (entry: RejectedEntry) => void;
}

export function createLogActions(engine: LogEngine, getNow: () => Date): LogActions {
  function writeChange(change: Omit<LogVersion, 'updatedAt'>): Undo {
    const previous = getCurrentVersion(engine.store.getState(), getEntryKey(change));
    engine.applyChange((state) => queueWrite(state, change, getNow()));
    return () => {
      writeChange(previous ?? { ...change, isDeleted: true });
    };
  }

  function addLog(log: NewLog): Undo {
    return writeChange({ ...log, id: randomUUID(), isDeleted: false });
  }

  function discardRejectedLog(entry: RejectedEntry): void {
    engine.applyChange((state) => discardRejection(state, getEntryKey(entry)));
  }

  return {
    addLog,
    editLog: (entry, value) => writeChange({ ...entry, value, isDeleted: false }),
    deleteLog: (entry) => writeChange({ ...entry, isDeleted: true }),
    discardRejectedLog,

    moveRejectedLog(entry, date) {
      if (!entry.isDeleted) {
        addLog({ date, type: entry.type, value: entry.value });
      }
      discardRejectedLog(entry);
    },
  };
}
