import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { formatTime } from '@/lib/format';
import { parseReminderTime } from '@/lib/reminders/reminderPlan';

import { ReminderForm } from './ReminderForm';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

export function RemindersSection(): ReactElement {
  const { reminderTime } = useUser();
  const { status, requestPermission } = useNotificationPermission();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);

  return (
    <>
      <SettingsGroup title={translate('settings.reminders.section')}>
        <SettingsRow
          icon={Bell}
          label={translate('settings.reminders.title')}
          value={
            reminderTime === null
              ? translate('settings.reminders.off')
              : formatTime(parseReminderTime(reminderTime))
          }
          onPress={() => setIsEditing(true)}
        />
        {status !== undefined && status !== 'granted' && (
          <SettingsRow
            icon={BellOff}
            color="warning"
            label={translate('settings.reminders.permissionTitle')}
            caption={translate(`settings.reminders.${status}`)}
            onPress={requestPermission}
          />
        )}
      </SettingsGroup>
      {isEditing && (
        <Sheet onClose={closeSheet}>
          <ReminderForm onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
