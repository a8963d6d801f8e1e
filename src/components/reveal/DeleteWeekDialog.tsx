import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { useDeleteWeekPortraits } from '@/hooks/useWeekPortraits';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';

interface DeleteWeekDialogProps {
  week: Week;
  onClose: () => void;
}

export function DeleteWeekDialog({ week, onClose }: DeleteWeekDialogProps): ReactElement {
  const { mutate: deletePortraits, isPending, error } = useDeleteWeekPortraits(week.id);
  return (
    <Dialog
      title={translate('reveal.delete.title')}
      message={translate('reveal.delete.message', { date: formatDate(week.startDate, 'monthDay') })}
      confirmLabel={translate('reveal.delete.confirm')}
      isPending={isPending}
      error={error}
      onConfirm={() => deletePortraits(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
