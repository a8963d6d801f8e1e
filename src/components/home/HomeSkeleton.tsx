import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArchStyle } from '@/components/ui/arch';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { CARD_GAP, SPACING } from '@/constants/layout';
import { HABIT_TYPES } from '@/lib/habits';

export function HomeSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton style={styles.title} />
      <View style={styles.row}>
        <Skeleton style={getArchStyle({ width: 136 })} />
        <Skeleton style={styles.summary} />
      </View>
      <View style={styles.row}>
        {HABIT_TYPES.map((habit) => (
          <Skeleton key={habit} style={styles.tile} />
        ))}
      </View>
      <Skeleton style={styles.strip} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: CARD_GAP },
  title: { width: 140, height: 54 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1, height: 130, marginLeft: SPACING.sm },
  tile: { flex: 1, height: 162 },
  strip: { height: 84 },
});
