import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WeekBadge } from '@/components/weeks/WeekBadge';
import { WeekThumbnail } from '@/components/weeks/WeekThumbnail';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { translate } from '@/i18n';
import type { Week } from '@/lib/api/generated';
import { formatWeekRange } from '@/lib/format';
import { toPercent } from '@/lib/weeks/completeness';

/** Fits the longest date range beside the longest badge. */
const MIN_ROW_WINDOW_WIDTH = 355;

interface WeekRowProps {
  week: Week;
  isFirst: boolean;
  isLast: boolean;
}

/** The rows of the virtualised list together look like one card. */
export function WeekRow({ week, isFirst, isLast }: WeekRowProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow(MIN_ROW_WINDOW_WIDTH);
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        style={[styles.row, !isLast && styles.divider]}
        onPress={() => router.navigate({ pathname: '/reveal', params: { weekId: week.id } })}
      >
        <WeekThumbnail week={week} />
        <View style={isNarrow ? styles.stackedDetails : styles.details}>
          <View>
            <Text variant="bodyStrong" color="onCard">
              {formatWeekRange(week.startDate)}
            </Text>
            <Text variant="caption" color="onCardMuted">
              {week.skipReason
                ? translate(`history.skipReason.${week.skipReason}`)
                : translate('history.percentLogged', { percent: toPercent(week.completeness) })}
            </Text>
          </View>
          <WeekBadge week={week} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  surface: { paddingHorizontal: SPACING.md, backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  stackedDetails: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
}));
