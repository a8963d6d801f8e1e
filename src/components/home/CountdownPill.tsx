import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useCountdown } from '@/hooks/useCountdown';
import { translate } from '@/i18n';

interface CountdownPillProps {
  endsAt: string;
  arePortraitsOn: boolean;
}

export function CountdownPill({ endsAt, arePortraitsOn }: CountdownPillProps): ReactElement {
  const countdown = useCountdown(endsAt);
  return (
    <Card fill="panel" style={styles.pill}>
      <Icon icon={Hourglass} color="accent" size={14} />
      <Text variant="captionStrong">
        {translate(arePortraitsOn ? 'home.revealIn' : 'home.closesIn', { countdown })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
