import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { translate } from '@/i18n';

export function StoreUnavailable({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Card fill="panel" role="alert" style={styles.card}>
      <StatusMessage
        title={translate('paywall.unavailableTitle')}
        message={translate('paywall.unavailableMessage')}
      >
        <Button label={translate('common.retry')} icon={RefreshCw} onPress={onRetry} />
      </StatusMessage>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
