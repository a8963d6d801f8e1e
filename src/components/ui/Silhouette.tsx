import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

/** A figure against a dusk sky, filling its parent, where there is no face to show. */
export function Silhouette(): ReactElement {
  const colors = useColors();
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.duskTop, colors.duskMiddle, colors.duskBottom]}
      locations={[0, 0.55, 1]}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 120" preserveAspectRatio="xMidYMax meet">
        <Circle cx={50} cy={40} r={23} fill={colors.silhouette} />
        <Path d="M1 121C3 88 23 71 50 71s47 17 49 50z" fill={colors.silhouette} />
      </Svg>
    </LinearGradient>
  );
}
