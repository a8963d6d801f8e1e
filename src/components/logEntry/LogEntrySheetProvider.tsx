import { useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { LogEntrySheetContext } from '@/hooks/useLogEntrySheet';
import type { LogEntryRequest } from '@/hooks/useLogEntrySheet';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { translate } from '@/i18n';
import { createDraft, hasUnsavedInput } from '@/lib/logs/draft';
import type { LogDraft } from '@/lib/logs/draft';
import { showToast } from '@/lib/toastStore';

import { LogEntrySheet } from './LogEntrySheet';

export function LogEntrySheetProvider({ children }: PropsWithChildren): ReactElement {
  const { defaultDate } = useOpenWeek();
  const [initialDraft, setInitialDraft] = useState<LogDraft | null>(null);

  const controls = useMemo(
    () => ({
      openLogEntry({ habit, date = defaultDate }: LogEntryRequest = {}) {
        setInitialDraft(createDraft(date, habit));
      },
    }),
    [defaultDate],
  );

  function closeSheet(): void {
    setInitialDraft(null);
  }

  function dismissSheet(draft: LogDraft): void {
    closeSheet();
    if (hasUnsavedInput(draft)) {
      showToast({
        message: translate('logEntry.unsaved'),
        action: { label: translate('logEntry.reopen'), onPress: () => setInitialDraft(draft) },
      });
    }
  }

  return (
    <LogEntrySheetContext value={controls}>
      {children}
      {initialDraft && (
        <LogEntrySheet initialDraft={initialDraft} onSaved={closeSheet} onDismiss={dismissSheet} />
      )}
    </LogEntrySheetContext>
  );
}
