import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { useUser, useUserMutation } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { updateMe } from '@/lib/api/generated';
import type { UserPatch } from '@/lib/api/generated';
import { formatTime } from '@/lib/format';
import { DEFAULT_REMINDER_TIME } from '@/lib/onboarding';
import { LAST_CALL_TIME, parseReminderTime, toReminderTime } from '@/lib/reminders/reminderPlan';

import { SaveFooter } from './SaveFooter';
import { SettingsRow } from './SettingsRow';

export function ReminderForm({ onClose }: { onClose: () => void }): ReactElement {
  const { DateTimeField } = useServices();
  const { reminderTime } = useUser();
  const { status, requestPermission } = useNotificationPermission();
  const { mutate, isPending, error } = useUserMutation<UserPatch>(updateMe);
  const [isOn, setIsOn] = useState(reminderTime !== null);
  const [time, setTime] = useState(reminderTime ?? DEFAULT_REMINDER_TIME);

  function handleSaved(): void {
    onClose();
    if (isOn && status === 'undetermined') {
      void requestPermission();
    }
  }

  return (
    <SheetBody
      title={translate('settings.reminders.title')}
      onClose={onClose}
      footer={
        <SaveFooter
          error={error}
          isPending={isPending}
          onSave={() => mutate({ reminderTime: isOn ? time : null }, { onSuccess: handleSaved })}
        />
      }
    >
      <SettingsRow
        icon={Bell}
        label={translate('settings.reminders.toggle')}
        isOn={isOn}
        onPress={() => setIsOn(!isOn)}
      />
      {isOn && (
        <View style={styles.timeRow}>
          <Text variant="bodyStrong" color="onCard">
            {translate('settings.reminders.weekdays')}
          </Text>
          <DateTimeField
            mode="time"
            label={translate('settings.reminders.time')}
            value={parseReminderTime(time)}
            onChange={(date) => setTime(toReminderTime(date))}
          />
        </View>
      )}
      <Text variant="caption" color="onCardMuted">
        {translate(
          isOn ? 'settings.reminders.onExplanation' : 'settings.reminders.offExplanation',
          {
            time: formatTime(parseReminderTime(LAST_CALL_TIME)),
          },
        )}
      </Text>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
