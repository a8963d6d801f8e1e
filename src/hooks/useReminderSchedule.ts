import { useQuery } from '@tanstack/react-query';

import { planReminders } from '@/lib/reminders/reminderPlan';

import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';
import { useUser } from './useUser';

/**
 * As an always-stale query, scheduling runs at launch and on every foreground. iOS triggers follow
 * the timezone, but an Android alarm is an absolute instant until it is scheduled again.
 */
export function useReminderSchedule(): void {
  const { reminders } = useServices();
  const { reminderTime } = useUser();
  const { status } = useNotificationPermission();

  useQuery({
    queryKey: ['reminderSchedule', reminderTime],
    queryFn: async () => {
      const plannedReminders = planReminders(reminderTime);
      await reminders.replaceAll(plannedReminders);
      return plannedReminders;
    },
    enabled: status === 'granted',
    staleTime: 0,
    networkMode: 'always',
    meta: { isVolatile: true },
  });
}
