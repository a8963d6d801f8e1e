import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { DateRange, LogApi } from './logApi';
import {
  acknowledgeWrite,
  evictSyncedBefore,
  getEntryKey,
  mergeServerVersions,
  rejectWrite,
} from './logState';
import type { LogState, LogVersion } from './logState';
import type { LogStorage } from './logStorage';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface LogEngineOptions {
  api: LogApi;
  storage: LogStorage;
  isOnline: () => boolean;
  isSessionActive: () => boolean;
  onStorageError: () => void;
}

/** Keeps one account's `LogState` in storage and in sync with the server. */
export class LogEngine {
  readonly store: StoreApi<LogState>;
  private runningFlush: Promise<void> | null = null;
  private isFlushRequested = false;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isStopped = false;

  constructor(
    initialState: LogState,
    private readonly options: LogEngineOptions,
  ) {
    this.store = createStore(() => initialState);
  }

  /** Applies a local change at once, and sends it in the background. */
  applyChange(transition: (state: LogState) => LogState): void {
    this.updateState(transition);
    void this.flush();
  }

  /** Resolves once every pending write has had an attempt. It never rejects. */
  flush(): Promise<void> {
    this.isFlushRequested = true;
    this.runningFlush ??= this.runFlush();
    return this.runningFlush;
  }

  async fetchRange(range: DateRange): Promise<void> {
    const versions = await this.options.api.fetchVersions(range);
    this.updateState((state) =>
      evictSyncedBefore(mergeServerVersions(state, versions), range.from),
    );
  }

  /** Ends all sending and storing for good, so that a successor can own the storage. */
  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeout);
  }

  private isActive(): boolean {
    return !this.isStopped && this.options.isSessionActive();
  }

  private canSend(): boolean {
    return this.isActive() && this.options.isOnline();
  }

  private listPendingWrites(): LogVersion[] {
    return Object.values(this.store.getState().pending);
  }

  private updateState(transition: (state: LogState) => LogState): void {
    if (this.isActive()) {
      this.store.setState(transition);
      this.options.storage.writeState(this.store.getState()).catch(this.options.onStorageError);
    }
  }

  private async runFlush(): Promise<void> {
    clearTimeout(this.retryTimeout);
    while (this.isFlushRequested) {
      this.isFlushRequested = false;
      await this.sendPendingWrites();
    }
    this.runningFlush = null;
    this.scheduleRetry();
  }

  private async sendPendingWrites(): Promise<void> {
    for (const write of this.listPendingWrites()) {
      if (!this.canSend()) {
        return;
      }
      const isNew = !(getEntryKey(write) in this.store.getState().synced);
      const result = await this.options.api.sendWrite(write, isNew);
      if (result.outcome === 'unreachable') {
        return;
      }
      if (result.outcome === 'stored') {
        this.updateState((state) => acknowledgeWrite(state, write, result.winner));
      } else if (result.outcome === 'rejected') {
        this.updateState((state) => rejectWrite(state, write, result.reason));
      }
    }
  }

  /** Offline there is no timer, because reconnecting flushes. */
  private scheduleRetry(): void {
    if (!this.canSend() || this.listPendingWrites().length === 0) {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    this.retryTimeout = setTimeout(() => this.flush(), this.retryDelayMs);
    this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}
