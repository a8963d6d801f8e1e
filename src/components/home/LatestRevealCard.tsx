import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WeekBadge } from '@/components/weeks/WeekBadge';
import { WeekThumbnail } from '@/components/weeks/WeekThumbnail';
import { SPACING } from '@/constants/layout';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { formatWeekRange } from '@/lib/format';
import { getWeekState } from '@/lib/weeks/weekState';
import type { WeekState } from '@/lib/weeks/weekState';

interface LatestRevealCardProps {
  week: Week;
  isUnseen: boolean;
}

function describeState(week: Week, state: WeekState | 'unseen'): string {
  if (week.skipReason) {
    return translate(`history.skipReason.${week.skipReason}`);
  }
  if (state === 'ready' || state === 'skipped') {
    return formatWeekRange(week.startDate);
  }
  return translate(`home.reveal.${state}Detail`);
}

export function LatestRevealCard({ week, isUnseen }: LatestRevealCardProps): ReactElement {
  const state = isUnseen ? 'unseen' : getWeekState(week);
  const mutedColor = isUnseen ? 'onAccent' : 'onCardMuted';
  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/reveal', params: { weekId: week.id } })}
    >
      <Card fill={isUnseen ? 'accent' : 'card'} style={styles.card}>
        <WeekThumbnail week={week} isConcealed={isUnseen} />
        <View style={styles.details}>
          <Text variant="leadStrong" color={isUnseen ? 'onAccent' : 'onCard'}>
            {translate(`home.reveal.${state}`)}
          </Text>
          <View style={styles.status}>
            {state === 'ready' && <WeekBadge week={week} />}
            <Text variant="caption" color={mutedColor} style={styles.statusText}>
              {describeState(week, state)}
            </Text>
          </View>
        </View>
        <Icon icon={ChevronRight} color={mutedColor} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  statusText: { flexShrink: 1 },
});
