import ChartColumn from 'lucide-react-native/icons/chart-column';
import Columns3 from 'lucide-react-native/icons/columns-3';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';

const BENEFITS = [
  { name: 'envelope', icon: Columns3 },
  { name: 'horizons', icon: Telescope },
  { name: 'resolution', icon: ScanFace },
  { name: 'deepDives', icon: ChartColumn },
] as const;

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} color="accent" size={18} />
          <Text style={styles.label}>{translate(`paywall.benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
