import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionColumn } from '@/components/ui/ActionColumn';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CenteredHeading } from '@/components/ui/CenteredHeading';
import { InfoRow } from '@/components/ui/InfoRow';
import { InlineError } from '@/components/ui/InlineError';
import { SPACING } from '@/constants/layout';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useUser, useUserMutation } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { describeError } from '@/lib/api/errors';
import { updateMe } from '@/lib/api/generated';
import type { UserPatch } from '@/lib/api/generated';
import { DEFAULT_REMINDER_TIME, getFirstIncompleteStep } from '@/lib/onboarding';

import { NotificationIllustration } from './NotificationIllustration';

/** The last step: either button completes onboarding, and the navigator then opens Home. */
export function NotificationsStep(): ReactElement {
  const hasPortraits = getFirstIncompleteStep(useUser()) === 'notifications';
  const sundayKey = hasPortraits ? 'reveal' : 'lastCall';
  const { status, requestPermission } = useNotificationPermission();
  const isBlocked = status === 'blocked';
  const { mutate: updateUser, isPending, error, variables } = useUserMutation<UserPatch>(updateMe);
  const isSavingReminder = isPending && variables.reminderTime !== undefined;

  async function allowNotifications(): Promise<void> {
    const newStatus = await requestPermission();
    // The system settings are now open, and the user returns to this step.
    if (isBlocked) {
      return;
    }
    updateUser({
      onboardingDone: true,
      reminderTime: newStatus === 'granted' ? DEFAULT_REMINDER_TIME : undefined,
    });
  }

  return (
    <>
      <CenteredHeading
        title={translate('onboarding.notifications.title')}
        message={translate(`onboarding.notifications.${isBlocked ? 'blocked' : 'message'}`)}
      />
      <NotificationIllustration isBlocked={isBlocked} />
      <Card style={styles.card}>
        <InfoRow
          icon={Sparkles}
          title={translate(`onboarding.notifications.${sundayKey}.title`)}
          message={translate(`onboarding.notifications.${sundayKey}.message`)}
        />
        <InfoRow
          icon={AlarmClock}
          title={translate('onboarding.notifications.reminder.title')}
          message={translate('onboarding.notifications.reminder.message')}
        />
      </Card>
      <ActionColumn>
        {error && <InlineError color="onBackgroundError" message={describeError(error)} />}
        <Button
          label={translate(isBlocked ? 'common.openSettings' : 'onboarding.notifications.allow')}
          isDisabled={isPending}
          isLoading={isSavingReminder}
          onPress={allowNotifications}
        />
        <Button
          variant="plain"
          isCompact
          label={translate('common.notNow')}
          isDisabled={isPending}
          isLoading={isPending && !isSavingReminder}
          onPress={() => updateUser({ onboardingDone: true })}
        />
      </ActionColumn>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginBottom: SPACING.sm },
});
