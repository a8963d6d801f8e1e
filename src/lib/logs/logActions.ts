import { randomUUID } from 'expo-crypto';

import type { HabitLogInput } from '@/lib/api/generated';

import type { RejectedEntry } from './entries';
import type { LogEngine } from './logEngine';
import {
  discardRejection,
  getCurrentVersion,
  getEntryKey,
  queueWrite,
  restoreRejection,
} from './logState';
import type { LogVersion } from './logState';

export type NewLog = Pick<HabitLogInput, 'date' | 'type' | 'value'>;
export type Undo = () => void;

/** Each action takes effect at once, whatever the network does. */
export interface LogActions {
  /** A sleep log replaces that date's previous one. */
  addLog: (log: NewLog) => Undo;
  editLog: (entry: LogVersion, value: number) => Undo;
  deleteLog: (entry: LogVersion) => Undo;
  moveRejectedLog: (entry: RejectedEntry, date: string) => Undo;
  discardRejectedLog: (entry: RejectedEntry) => void;
}

export function createLogActions(engine: LogEngine, getNow: () => Date): LogActions {
  function writeChange(change: Omit<LogVersion, 'updatedAt'>, writtenAt = getNow()): Undo {
    const key = getEntryKey(change);
    const previous = getCurrentVersion(engine.store.getState(), key);
    engine.applyChange((state) => queueWrite(state, change, writtenAt));
    return () => {
      // Undoing an unsent write keeps its time, so a close in between cannot reject a late log.
      const isUnsent = key in engine.store.getState().pending;
      writeChange(previous ?? { ...change, isDeleted: true }, isUnsent ? writtenAt : getNow());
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
      const undoAddition = addLog({ date, type: entry.type, value: entry.value });
      discardRejectedLog(entry);
      return () => {
        undoAddition();
        engine.applyChange((state) => restoreRejection(state, entry));
      };
    },
  };
}
