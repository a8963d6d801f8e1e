import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Adjustable } from '@/components/ui/Adjustable';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';
import { formatNumber } from '@/lib/format';
import { HABIT_RULES } from '@/lib/habits';
import { playSelectionHaptic } from '@/lib/haptics';
import { allowsFraction, parseHabitValue, stepHabitValue } from '@/lib/logs/habitValue';

import { StepButton } from './StepButton';

const INPUT_WIDTH = 76;
const MAX_TEXT_LENGTH = 8;

interface StepperControlsProps {
  habit: HabitType;
  text: string;
  minValue: number;
  color: ColorName;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function StepperControls({
  habit,
  text,
  minValue,
  color,
  onChangeText,
  onFocus,
}: StepperControlsProps): ReactElement {
  const colors = useColors();
  const inputScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const names = {
    habit: translate(`habits.${habit}.name`),
    unit: translate(`habits.${habit}.longUnit`),
  };

  function stepValue(direction: 1 | -1): void {
    const nextText = formatNumber(stepHabitValue(habit, text, direction, minValue));
    if (nextText !== text) {
      playSelectionHaptic();
      onChangeText(nextText);
    }
  }

  return (
    <View style={styles.controls}>
      {/* A sibling, because an accessible parent would hide the input from screen readers. */}
      <Adjustable
        label={names.habit}
        value={{
          min: Math.floor(minValue),
          max: HABIT_RULES[habit].maxValue,
          now: Math.round(parseHabitValue(habit, text).value ?? minValue),
          text: `${text} ${names.unit}`,
        }}
        onAdjust={stepValue}
        style={StyleSheet.absoluteFill}
      />
      <StepButton
        icon={Minus}
        label={translate('logEntry.decrease', names)}
        onStep={() => stepValue(-1)}
      />
      <View style={{ width: INPUT_WIDTH * inputScale }}>
        <BottomSheetTextInput
          aria-label={translate('logEntry.input', names)}
          value={text}
          placeholder="–"
          placeholderTextColor={colors.onCardMuted}
          inputMode={allowsFraction(habit) ? 'decimal' : 'numeric'}
          enterKeyHint="done"
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={onChangeText}
          onFocus={onFocus}
          style={[styles.input, { color: colors[color] }]}
        />
        <Text aria-hidden variant="caption" color="onCardMuted" isCentered style={styles.unit}>
          {translate(`logEntry.stepperUnit.${habit}`)}
        </Text>
      </View>
      <StepButton
        icon={Plus}
        label={translate('logEntry.increase', names)}
        onStep={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: {
    ...TEXT_STYLES.heading,
    // iOS misplaces a single-line input's text when it has a line height.
    lineHeight: undefined,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -7,
    padding: 0,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { pointerEvents: 'none' },
});
