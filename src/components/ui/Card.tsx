import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface CardProps extends ViewProps {
  fill?: 'card' | 'panel' | 'accent' | 'inset';
}

export function Card({ fill = 'card', style, ...viewProps }: CardProps): ReactElement {
  return (
    <View style={[styles.card, { backgroundColor: useColors()[fill] }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg },
});
