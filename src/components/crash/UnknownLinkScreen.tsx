import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useSessionState } from '@/hooks/useSession';
import { translate } from '@/i18n';

import { FullScreenMessage } from './FullScreenMessage';

export function UnknownLinkScreen(): ReactElement {
  const { session } = useSessionState();
  return (
    <FullScreenMessage
      icon={Compass}
      title={translate('crash.unknownLink.title')}
      message={translate('crash.unknownLink.message')}
    >
      <Button
        label={translate('crash.unknownLink.goHome')}
        onPress={() => router.dismissTo(session ? '/' : '/welcome')}
      />
    </FullScreenMessage>
  );
}
