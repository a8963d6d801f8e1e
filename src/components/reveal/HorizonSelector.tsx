import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useIsPro } from '@/hooks/useIsPro';
import { translate } from '@/i18n';
import type { Horizon } from '@/lib/api/generated';
import { playSelectionHaptic } from '@/lib/haptics';
import { HORIZONS, isHorizonLocked } from '@/lib/portraits/triptych';

interface HorizonSelectorProps {
  value: Horizon;
  onChange: (horizon: Horizon) => void;
}

export function HorizonSelector({ value, onChange }: HorizonSelectorProps): ReactElement {
  const styles = useStyles();
  const isPro = useIsPro();

  function selectHorizon(horizon: Horizon): void {
    if (isHorizonLocked(horizon, isPro)) {
      router.push('/paywall');
      return;
    }
    playSelectionHaptic();
    onChange(horizon);
  }

  return (
    <View role="radiogroup" aria-label={translate('reveal.horizons')} style={styles.track}>
      {HORIZONS.map((horizon) => {
        const isLocked = isHorizonLocked(horizon, isPro);
        const isSelected = horizon === value;
        const name = translate('reveal.horizonLong', { count: horizon });
        return (
          <Touchable
            key={horizon}
            role="radio"
            aria-checked={isSelected}
            aria-label={isLocked ? translate('reveal.lockedLabel', { name }) : name}
            style={styles.option}
            onPress={() => selectHorizon(horizon)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              {isLocked && <Icon icon={Lock} color="onBackgroundMuted" size={14} />}
              <Text variant="bodyStrong" color={isSelected ? 'onAccent' : 'onBackgroundMuted'}>
                {translate('reveal.horizonShort', { count: horizon })}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.panel },
  option: { flex: 1, padding: SPACING.xs },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  selectedPill: { backgroundColor: colors.accent },
}));
