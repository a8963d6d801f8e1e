/** A device's replica of the account's logs, and its pure transitions. */

import type { HabitLogInput } from '@/lib/api/generated';

/** One state of an entry. A deleted entry stays as a tombstone, which outranks stale writes. */
export interface LogVersion extends HabitLogInput {
  isDeleted: boolean;
}

export type RejectionReason = 'weekClosed' | 'tooManyLogs' | 'invalid';

export interface RejectedWrite extends LogVersion {
  reason: RejectionReason;
}

/** Each record is indexed by `getEntryKey`. */
export interface LogState {
  /** The latest version that the server has reported. */
  synced: Record<string, LogVersion>;
  /** The latest local write, until the server answers it. It outranks the synced version. */
  pending: Record<string, LogVersion>;
  rejected: Record<string, RejectedWrite>;
}

export const EMPTY_LOG_STATE: LogState = { synced: {}, pending: {}, rejected: {} };

/** All sleep logs of a date are versions of one entry, whichever device chose their ID. */
export function getEntryKey(log: Pick<LogVersion, 'id' | 'date' | 'type'>): string {
  return log.type === 'sleep' ? `sleep/${log.date}` : log.id;
}

export function getCurrentVersion(state: LogState, key: string): LogVersion | undefined {
  return state.pending[key] ?? state.synced[key];
}

/** The server's order: the later stamp wins, and a deletion wins a tie. */
function isNewer(version: LogVersion, other: LogVersion | undefined): boolean {
  if (!other) {
    return true;
  }
  const differenceMs = Date.parse(version.updatedAt) - Date.parse(other.updatedAt);
  return differenceMs === 0 ? version.isDeleted && !other.isDeleted : differenceMs > 0;
}

function omitKey<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([otherKey]) => otherKey !== key));
}

/** Stamps `change` later than the version that it replaces, even if the clock is behind. */
export function queueWrite(
  state: LogState,
  change: Omit<LogVersion, 'updatedAt'>,
  now: Date,
): LogState {
  const key = getEntryKey(change);
  const current = getCurrentVersion(state, key);
  const earliestStampMs = current ? Date.parse(current.updatedAt) + 1 : 0;
  const write: LogVersion = {
    id: current?.id ?? change.id,
    date: change.date,
    type: change.type,
    value: change.value,
    isDeleted: change.isDeleted,
    updatedAt: new Date(Math.max(now.getTime(), earliestStampMs)).toISOString(),
  };
  return { ...discardRejection(state, key), pending: { ...state.pending, [key]: write } };
}

/** Only a newer version replaces a known one, so responses may arrive in any order. */
export function mergeServerVersions(state: LogState, versions: LogVersion[]): LogState {
  const synced = { ...state.synced };
  for (const version of versions) {
    const key = getEntryKey(version);
    if (isNewer(version, synced[key])) {
      synced[key] = version;
    }
  }
  const pending = Object.entries(state.pending).filter(([key, write]) =>
    isNewer(write, synced[key]),
  );
  return { ...state, synced, pending: Object.fromEntries(pending) };
}

/** A write that was replaced while its request ran leaves its replacement pending. */
export function acknowledgeWrite(state: LogState, write: LogVersion, winner: LogVersion): LogState {
  const key = getEntryKey(write);
  const pending = state.pending[key] === write ? omitKey(state.pending, key) : state.pending;
  return mergeServerVersions({ ...state, pending }, [winner]);
}

export function rejectWrite(state: LogState, write: LogVersion, reason: RejectionReason): LogState {
  const key = getEntryKey(write);
  if (state.pending[key] !== write) {
    return state;
  }
  // Deleting an entry that the server never stored leaves nothing for the user to resolve.
  const isResolved = write.isDeleted && !state.synced[key];
  return {
    ...state,
    pending: omitKey(state.pending, key),
    rejected: isResolved ? state.rejected : { ...state.rejected, [key]: { ...write, reason } },
  };
}

export function discardRejection(state: LogState, key: string): LogState {
  return { ...state, rejected: omitKey(state.rejected, key) };
}

export function restoreRejection(state: LogState, write: RejectedWrite): LogState {
  return { ...state, rejected: { ...state.rejected, [getEntryKey(write)]: write } };
}

export function evictSyncedBefore(state: LogState, date: string): LogState {
  const synced = Object.entries(state.synced).filter(([, version]) => version.date >= date);
  return { ...state, synced: Object.fromEntries(synced) };
}
