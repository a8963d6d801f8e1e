import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconSquare } from '@/components/ui/IconSquare';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { HABIT_ICONS } from '@/constants/habitIcons';
import { RADIUS } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { HabitType } from '@/lib/api/generated';

/** With less room than this at the current font scale, the stepper wraps below the label. */
const MIN_LABEL_WIDTH = 124;
/** Far above the stepper's 1, so that the label takes the spare width of a shared line. */
const LABEL_FLEX_GROW = 1000;
const CHECKBOX_SIZE = 18;

export interface HabitSelection {
  isSelected: boolean;
  onToggle: () => void;
}

interface HabitLabelProps {
  habit: HabitType;
  title: string;
  caption?: string;
  selection?: HabitSelection;
}

export function HabitLabel({ habit, title, caption, selection }: HabitLabelProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const style = [styles.label, { flexBasis: MIN_LABEL_WIDTH * useWindowDimensions().fontScale }];
  const checkedStyle = { backgroundColor: colors[habit], borderColor: colors[habit] };

  const content = (
    <>
      <View>
        <IconSquare icon={HABIT_ICONS[habit]} color={habit} />
        {selection && (
          <View style={[styles.checkbox, selection.isSelected && checkedStyle]}>
            {selection.isSelected && <Icon icon={Check} color="card" size={12} />}
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onCard">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="onCardMuted">
            {caption}
          </Text>
        )}
      </View>
    </>
  );

  if (!selection) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={selection.isSelected}
      aria-label={translate('logEntry.include', { title, caption: caption ?? '' })}
      onPress={selection.onToggle}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  label: {
    flexGrow: LABEL_FLEX_GROW,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  texts: { flex: 1 },
  checkbox: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.onCardMuted,
    backgroundColor: colors.card,
  },
}));
