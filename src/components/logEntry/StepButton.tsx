import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface StepButtonProps {
  icon: LucideIcon;
  label: string;
  onStep: () => void;
}

/** Steps once when tapped, and repeatedly while held. */
export function StepButton({ icon, label, onStep }: StepButtonProps): ReactElement {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    const interval = setInterval(onStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isHeld, onStep]);

  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <Icon icon={icon} color="onCard" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
