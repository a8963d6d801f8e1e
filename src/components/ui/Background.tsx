import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';

interface BackgroundProps {
  /** The darker gradient of Reveal, the Paywall and the share card. */
  isStage?: boolean;
  children: ReactNode;
}

export function Background({ isStage = false, children }: BackgroundProps): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      colors={
        isStage
          ? [colors.stageTop, colors.stageBottom]
          : [colors.backgroundTop, colors.backgroundBottom]
      }
      style={styles.fill}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
