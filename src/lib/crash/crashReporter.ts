import { createApiClient } from '@/lib/api/client';
import { reportCrash } from '@/lib/api/generated';

import { buildCrashReport } from './crashReport';

const MAX_REPORT_COUNT_PER_LAUNCH = 3;
/** The longest that a fatal error waits for its report. */
const REPORT_TIMEOUT_MS = 2000;

/** Never rejects. */
export type CrashReporter = (error: unknown) => Promise<void>;

export function createCrashReporter(apiUrl: string): CrashReporter {
  // This client has no token, so the server cannot link a report to an account.
  const client = createApiClient(apiUrl);
  const sentReports = new Set<string>();

  return async function reportError(error) {
    const report = buildCrashReport(error);
    const reportKey = JSON.stringify(report);
    if (sentReports.has(reportKey) || sentReports.size >= MAX_REPORT_COUNT_PER_LAUNCH) {
      return;
    }
    sentReports.add(reportKey);
    await reportCrash({ client, body: report, timeout: REPORT_TIMEOUT_MS, throwOnError: false });
  };
}

/** Reports the errors that no error boundary sees: those of event handlers and timers. */
export function installGlobalErrorHandler(reportError: CrashReporter): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The default handler ends the process on a fatal error, so it runs after the request.
    void reportError(error).finally(() => defaultHandler(error, isFatal));
  });
}
