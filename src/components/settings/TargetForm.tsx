import { useState } from 'react';
import type { ReactElement } from 'react';

import { HabitStepper } from '@/components/logEntry/HabitStepper';
import { SheetBody } from '@/components/ui/SheetBody';
import { Text } from '@/components/ui/Text';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useUser, useUserMutation } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { setTargets } from '@/lib/api/generated';
import type { HabitTargets, HabitType } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format';
import { getTarget, HABIT_RULES } from '@/lib/habits';
import { parseHabitValue } from '@/lib/logs/habitValue';

import { SaveFooter } from './SaveFooter';

interface TargetFormProps {
  habit: HabitType;
  onClose: () => void;
}

export function TargetForm({ habit, onClose }: TargetFormProps): ReactElement {
  const { targets } = useUser();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { mutate, isPending, error } = useUserMutation<HabitTargets>(setTargets);
  const [text, setText] = useState(() => formatNumber(getTarget(targets, habit)));
  const { step, targetField } = HABIT_RULES[habit];
  // A target must be above zero.
  const minValue = Math.min(step, 1);
  const { value } = parseHabitValue(habit, text, minValue);

  return (
    <SheetBody
      title={translate('settings.targets.title', { habit: translate(`habits.${habit}.name`) })}
      onClose={onClose}
      footer={
        <SaveFooter
          error={error}
          isPending={isPending}
          isDisabled={value === null}
          onSave={() => mutate({ ...targets, [targetField]: value }, { onSuccess: onClose })}
        />
      }
    >
      <HabitStepper
        habit={habit}
        text={text}
        caption={translate('settings.targets.caption')}
        minValue={minValue}
        onChangeText={setText}
      />
      {!isKeyboardVisible && (
        <Text variant="caption" color="onCardMuted">
          {translate('settings.targets.explanation')}
        </Text>
      )}
    </SheetBody>
  );
}
