import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { InlineError } from '@/components/ui/InlineError';
import { Sheet } from '@/components/ui/Sheet';
import { SheetBody } from '@/components/ui/SheetBody';
import { useUser, useUserMutation } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';
import { setConsent } from '@/lib/api/generated';
import type { ConsentInput, User } from '@/lib/api/generated';

const POINTS = [
  { name: 'sent', icon: Send },
  { name: 'when', icon: CalendarClock },
  { name: 'never', icon: ShieldCheck },
  { name: 'revoke', icon: Undo2 },
] as const;

interface ConsentFormProps {
  /** Called once the server has stored the consent; it must unmount the sheet. */
  onAccepted: (user: User) => void;
  /** Called on Not now, or when the sheet is dismissed. */
  onClose: () => void;
}

function ConsentForm({ onAccepted, onClose }: ConsentFormProps): ReactElement {
  const provider = useUser().imageModelProvider;
  const { mutate: saveConsent, isPending, error } = useUserMutation<ConsentInput>(setConsent);

  return (
    <SheetBody
      title={translate('consent.title')}
      footer={
        <>
          {error && <InlineError message={describeError(error)} />}
          <Button
            variant="primary"
            label={translate('consent.accept')}
            isLoading={isPending}
            onPress={() =>
              saveConsent({ aiPortraitGranted: true }, { onSuccess: (user) => onAccepted(user) })
            }
          />
          <Button
            variant="secondary"
            label={translate('common.notNow')}
            isDisabled={isPending}
            onPress={onClose}
          />
        </>
      }
    >
      {POINTS.map(({ name, icon }) => (
        <InfoRow
          key={name}
          icon={icon}
          title={translate(`consent.${name}.title`)}
          message={translate(`consent.${name}.message`, { provider })}
        />
      ))}
    </SheetBody>
  );
}

interface ConsentSheetProps extends ConsentFormProps {
  isRequired?: boolean;
}

export function ConsentSheet({ isRequired, ...formProps }: ConsentSheetProps): ReactElement {
  return (
    <Sheet isRequired={isRequired} onClose={formProps.onClose}>
      <ConsentForm {...formProps} />
    </Sheet>
  );
}
