import { useState } from 'react';
import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { HABIT_ICONS } from '@/constants/habitIcons';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatHabitValue, getTarget, HABIT_TYPES } from '@/lib/habits';

import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { TargetForm } from './TargetForm';

export function TargetsSection(): ReactElement {
  const { targets } = useUser();
  const [editedHabit, setEditedHabit] = useState<HabitType | null>(null);
  const closeSheet = (): void => setEditedHabit(null);

  return (
    <>
      <SettingsGroup title={translate('settings.targets.section')}>
        {HABIT_TYPES.map((habit) => (
          <SettingsRow
            key={habit}
            icon={HABIT_ICONS[habit]}
            color={habit}
            label={translate(`habits.${habit}.name`)}
            value={formatHabitValue(habit, getTarget(targets, habit))}
            onPress={() => setEditedHabit(habit)}
          />
        ))}
      </SettingsGroup>
      {editedHabit && (
        <Sheet key={editedHabit} onClose={closeSheet}>
          <TargetForm habit={editedHabit} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
