import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

interface LoadErrorProps {
  /** Null for a query that is paused because the device is offline. */
  error: Error | null;
  onRetry: () => void;
}

export function LoadError({ error, onRetry }: LoadErrorProps): ReactElement {
  return (
    <StatusMessage
      icon={CloudOff}
      title={translate('common.loadFailedTitle')}
      message={describeError(error)}
    >
      <Button label={translate('common.retry')} icon={RefreshCw} onPress={() => onRetry()} />
    </StatusMessage>
  );
}
