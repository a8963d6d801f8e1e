import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';

interface SaveFooterProps {
  error: Error | null;
  isPending: boolean;
  isDisabled?: boolean;
  onSave: () => void;
}

export function SaveFooter({
  error,
  isPending,
  isDisabled,
  onSave,
}: SaveFooterProps): ReactElement {
  return (
    <>
      {error && <InlineError message={describeError(error)} />}
      <Button
        variant="primary"
        label={translate('common.save')}
        isDisabled={isDisabled}
        isLoading={isPending}
        onPress={onSave}
      />
    </>
  );
}
