import Camera from 'lucide-react-native/icons/camera';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { usePortraitSetup } from '@/components/consent/usePortraitSetup';
import { Button } from '@/components/ui/Button';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { findSkipReason } from '@/lib/portraits/skipReason';

/** Asks for the consent or the photo that is missing; shows nothing if neither is. */
export function SetupButton(): ReactElement {
  const skipReason = findSkipReason(useUser());
  const { startSetup, consentSheet } = usePortraitSetup();
  return (
    <>
      {skipReason && (
        <Button
          label={translate(`reveal.setup.${skipReason}`)}
          icon={skipReason === 'no_photo' ? Camera : Sparkles}
          onPress={startSetup}
        />
      )}
      {consentSheet}
    </>
  );
}
