import { useMutation } from '@tanstack/react-query';

import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';
import { exportLogs } from '@/lib/api/generated';
import { showToast } from '@/lib/toastStore';

import { useLogEngine } from './useLogEngine';
import { useServices } from './useServices';
import { useSession } from './useSession';

const EXPORT_FILE_NAME = 'morrow-logs.csv';

interface LogExport {
  exportLogs: () => void;
  isExporting: boolean;
}

/** Opens the share sheet with every log as CSV. Failures and omissions appear as a toast. */
export function useExportLogs(): LogExport {
  const { client, isActive } = useSession();
  const { fileCache, sharing } = useServices();
  const engine = useLogEngine();

  function showError(error: unknown): void {
    showToast({ message: describeError(error) });
  }

  async function shareCsv(uri: string, omittedCount: number): Promise<void> {
    await sharing.shareFile(uri, 'text/csv');
    if (omittedCount > 0) {
      showToast({ message: translate('logEntry.exportOmission', { count: omittedCount }) });
    }
  }

  async function exportCsv(): Promise<void> {
    await engine.flush();
    const { pending, rejected } = engine.store.getState();
    const omittedCount = Object.keys({ ...pending, ...rejected }).length;
    const { data: csv } = await exportLogs({ client, responseType: 'text' });
    if (!isActive()) {
      return;
    }
    const uri = await fileCache.writeFile(EXPORT_FILE_NAME, String(csv));
    // `isExporting` must not wait for `shareFile`, which may never settle.
    shareCsv(uri, omittedCount).catch(showError);
  }

  const { mutate, isPending } = useMutation({ mutationFn: exportCsv, onError: showError });
  return { exportLogs: () => mutate(), isExporting: isPending };
}
