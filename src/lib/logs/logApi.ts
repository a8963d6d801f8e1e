import { getErrorCode, isNetworkError } from '@/lib/api/errors';
import { createLog, deleteLog, listLogs, updateLog } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';

import type { LogVersion, RejectionReason } from './logState';

export interface DateRange {
  from: string;
  to: string;
}

export type SendResult =
  | { outcome: 'stored'; winner: LogVersion }
  | { outcome: 'rejected'; reason: RejectionReason }
  | { outcome: 'failed' | 'unreachable' };

export interface LogApi {
  sendWrite(write: LogVersion, isNew: boolean): Promise<SendResult>;
  /** Includes tombstones. */
  fetchVersions(range: DateRange): Promise<LogVersion[]>;
}

/** The API's verdicts on an entry. Any other failure, such as a proxy's 403, is retried. */
const REJECTION_REASONS: Partial<Record<string, RejectionReason>> = {
  week_closed: 'weekClosed',
  too_many_logs: 'tooManyLogs',
  invalid_fields: 'invalid',
  not_found: 'invalid',
};

function classifyError(error: unknown): SendResult {
  const reason = REJECTION_REASONS[getErrorCode(error) ?? ''];
  if (reason) {
    return { outcome: 'rejected', reason };
  }
  return { outcome: isNetworkError(error) ? 'unreachable' : 'failed' };
}

export function createLogApi(client: Client): LogApi {
  function sendRequest(write: LogVersion, isNew: boolean): Promise<{ data: LogVersion }> {
    const { isDeleted, ...body } = write;
    const path = { log_id: write.id };
    if (isDeleted) {
      return deleteLog({ client, path, body });
    }
    return isNew ? createLog({ client, body }) : updateLog({ client, path, body });
  }

  return {
    async sendWrite(write, isNew) {
      try {
        return { outcome: 'stored', winner: (await sendRequest(write, isNew)).data };
      } catch (error) {
        return classifyError(error);
      }
    },

    async fetchVersions(range) {
      return (await listLogs({ client, query: { ...range, includeDeleted: true } })).data.items;
    },
  };
}
