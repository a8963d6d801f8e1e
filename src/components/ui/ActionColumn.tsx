import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** The buttons of a step, at the bottom of a `Screen`. */
export function ActionColumn({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({ column: { marginTop: 'auto', gap: SPACING.sm } });
