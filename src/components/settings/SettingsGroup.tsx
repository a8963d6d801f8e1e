import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

/** Aligns a divider with the labels, past the icon. */
const DIVIDER_INSET = 50;

interface SettingsGroupProps {
  title: string;
  /** Each child is one row. */
  children: ReactNode;
}

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text role="heading" variant="overline" color="onBackgroundMuted" style={styles.title}>
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  group: { gap: SPACING.sm, paddingTop: SPACING.xs },
  title: { paddingHorizontal: SPACING.xs },
  card: { paddingHorizontal: 14, paddingVertical: 2 },
  divider: { height: 1, marginLeft: DIVIDER_INSET, backgroundColor: colors.border },
}));
