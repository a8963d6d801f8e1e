import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { usePortraitSetup } from '@/components/consent/usePortraitSetup';
import { Dialog } from '@/components/ui/Dialog';
import { useUser, useUserMutation } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { setConsent } from '@/lib/api/generated';
import type { ConsentInput } from '@/lib/api/generated';

import { SettingsRow } from './SettingsRow';

function RevokeDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { mutate, isPending, error } = useUserMutation<ConsentInput>(setConsent);
  return (
    <Dialog
      title={translate('settings.portraits.revokeTitle')}
      message={translate('settings.portraits.revokeMessage')}
      confirmLabel={translate('settings.portraits.revokeConfirm')}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate({ aiPortraitGranted: false }, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}

export function ConsentRow(): ReactElement {
  const isGranted = useUser().consent.aiPortraitGranted;
  const { startSetup, consentSheet } = usePortraitSetup();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SettingsRow
        icon={WandSparkles}
        label={translate('settings.portraits.consent')}
        isOn={isGranted}
        onPress={isGranted ? () => setIsConfirming(true) : startSetup}
      />
      {consentSheet}
      {isConfirming && <RevokeDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
