import { useState } from 'react';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { SheetBody } from '@/components/ui/SheetBody';
import { useLogActions } from '@/hooks/useLogActions';
import { translate } from '@/i18n';
import { formatDate, formatNumber } from '@/lib/format';
import { describeLog } from '@/lib/logs/entries';
import type { LogEntry } from '@/lib/logs/entries';
import { parseHabitValue } from '@/lib/logs/habitValue';

import { HabitField } from './HabitField';
import { showSavedToast } from './showSavedToast';

interface EditEntryFormProps {
  entry: LogEntry;
  onSaved: () => void;
  onCancel: () => void;
}

export function EditEntryForm({ entry, onSaved, onCancel }: EditEntryFormProps): ReactElement {
  const { editLog } = useLogActions();
  const [text, setText] = useState(formatNumber(entry.value));
  const { value } = parseHabitValue(entry.type, text);

  function saveEdit(): void {
    if (value !== null) {
      const message = translate('logEntry.changed', { entry: describeLog({ ...entry, value }) });
      showSavedToast(message, editLog(entry, value));
      onSaved();
    }
  }

  return (
    <SheetBody
      title={translate(`logEntry.editTitle.${entry.type}`)}
      onClose={onCancel}
      footer={
        <Button
          variant="primary"
          label={translate('common.save')}
          isDisabled={value === null}
          onPress={saveEdit}
        />
      }
    >
      <HabitField
        habit={entry.type}
        caption={formatDate(entry.date, 'weekday')}
        text={text}
        onChangeText={setText}
      />
    </SheetBody>
  );
}
