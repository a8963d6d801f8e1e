import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Text } from './Text';

interface ScreenHeaderProps {
  eyebrow: string;
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ eyebrow, title, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="captionStrong" color="onBackgroundMuted">
          {eyebrow}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
});
