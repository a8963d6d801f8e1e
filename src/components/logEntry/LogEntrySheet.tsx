import { useRef, useState } from 'react';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { hasUnsavedInput } from '@/lib/logs/draft';
import type { LogDraft } from '@/lib/logs/draft';
import type { LogEntry } from '@/lib/logs/entries';

import { EditEntryForm } from './EditEntryForm';
import { NewEntryForm } from './NewEntryForm';

interface LogEntryFormsProps {
  initialDraft: LogDraft;
  onDraftChange: (draft: LogDraft) => void;
  onSaved: () => void;
  onCancel: () => void;
}

function LogEntryForms({
  initialDraft,
  onDraftChange,
  onSaved,
  onCancel,
}: LogEntryFormsProps): ReactElement {
  const { startDate } = useOpenWeek();
  const [draft, setDraft] = useState(initialDraft);
  const [editedEntry, setEditedEntry] = useState<LogEntry | null>(null);

  if (editedEntry && editedEntry.date >= startDate) {
    const endEdit = (): void => setEditedEntry(null);
    return (
      <EditEntryForm
        entry={editedEntry}
        onSaved={hasUnsavedInput(draft) ? endEdit : onSaved}
        onCancel={endEdit}
      />
    );
  }
  return (
    <NewEntryForm
      // Midnight leaves the date alone; only the close moves it, to the new week's Monday.
      draft={draft.date < startDate ? { ...draft, date: startDate } : draft}
      onChange={(nextDraft) => {
        setDraft(nextDraft);
        onDraftChange(nextDraft);
      }}
      onEdit={setEditedEntry}
      onSaved={onSaved}
      onCancel={onCancel}
    />
  );
}

interface LogEntrySheetProps {
  initialDraft: LogDraft;
  onSaved: () => void;
  onDismiss: (draft: LogDraft) => void;
}

export function LogEntrySheet({
  initialDraft,
  onSaved,
  onDismiss,
}: LogEntrySheetProps): ReactElement {
  // The draft's state lives inside the sheet's portal, or keystrokes would be lost.
  const draftRef = useRef(initialDraft);
  const dismissSheet = (): void => onDismiss(draftRef.current);

  return (
    <Sheet onClose={dismissSheet}>
      <LogEntryForms
        initialDraft={initialDraft}
        onDraftChange={(draft) => {
          draftRef.current = draft;
        }}
        onSaved={onSaved}
        onCancel={dismissSheet}
      />
    </Sheet>
  );
}
