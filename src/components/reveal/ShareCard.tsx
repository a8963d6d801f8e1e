import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { Background } from '@/components/ui/Background';
import { Logo } from '@/components/ui/Logo';
import { PortraitFrame } from '@/components/ui/PortraitFrame';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { translate } from '@/i18n';
import type { Horizon, Portrait, Week } from '@/lib/api/generated';
import { formatDate } from '@/lib/format';
import { listWeekDates } from '@/lib/weeks/calendar';

import { formatWeekLabel } from './labels';
import { PortraitImage } from './PortraitImage';
import { RevealBadge } from './RevealBadge';
import { TileColumn } from './TileColumn';
import { TileRow } from './TileRow';
import { computeTileSize } from './triptychLayout';

export const SHARE_CARD_SIZE = { width: 378, height: 672 };
const TRIPTYCH_WIDTH = SHARE_CARD_SIZE.width - 2 * SPACING.xl;
const SINGLE_PORTRAIT_SIZE = { width: 200, height: 266 };
const DAY_SIZE = 34;

export interface ShareCardContent {
  week: Week;
  horizon: Horizon;
  /** Only unlocked portraits, in display order. */
  portraits: Portrait[];
  loggedDays: boolean[];
}

interface ShareCardProps extends ShareCardContent {
  ref: Ref<View>;
  onPortraitDisplay: (portraitId: string) => void;
}

/** It has a fixed 9:16 size, so only the badge and the tile labels follow the font scale. */
export function ShareCard({
  ref,
  week,
  horizon,
  portraits,
  loggedDays,
  onPortraitDisplay,
}: ShareCardProps): ReactElement {
  const styles = useStyles();

  function renderTile(portrait: Portrait): ReactElement {
    const { id, variant } = portrait;
    const size =
      portraits.length === 1 ? SINGLE_PORTRAIT_SIZE : computeTileSize(variant, TRIPTYCH_WIDTH);
    return (
      <TileColumn key={id} variant={variant}>
        <PortraitFrame isHighlighted={variant === 'prediction'} {...size}>
          <PortraitImage portrait={portrait} size={size} onDisplay={() => onPortraitDisplay(id)} />
        </PortraitFrame>
      </TileColumn>
    );
  }

  return (
    // Android flattens a view that only lays out its children, and cannot capture it then.
    <View ref={ref} collapsable={false} style={SHARE_CARD_SIZE}>
      <Background isStage>
        <View style={styles.content}>
          <View style={styles.group}>
            <Text variant="overline" color="onBackgroundMuted" allowFontScaling={false}>
              {formatWeekLabel(week)}
            </Text>
            <Text variant="title" allowFontScaling={false}>
              {translate('reveal.share.cardTitle', { count: horizon })}
            </Text>
          </View>
          <TileRow>{portraits.map(renderTile)}</TileRow>
          <RevealBadge week={week} />
          <View style={styles.days}>
            {listWeekDates(week.startDate).map((date, index) => (
              <View key={date} style={[styles.day, loggedDays[index] && styles.loggedDay]}>
                <Text
                  variant="captionStrong"
                  color={loggedDays[index] ? 'onAccent' : 'onBackground'}
                  allowFontScaling={false}
                >
                  {formatDate(date, 'weekdayInitial')}
                </Text>
              </View>
            ))}
          </View>
          <View style={[styles.group, styles.signature]}>
            <Logo />
            <Text variant="footnote" color="onBackgroundMuted" isCentered allowFontScaling={false}>
              {translate('common.disclaimer')}
            </Text>
          </View>
        </View>
      </Background>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  group: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.xxxl },
  signature: { marginTop: SPACING.sm },
  days: { flexDirection: 'row', gap: SPACING.sm },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.panel,
  },
  loggedDay: { backgroundColor: colors.accent },
}));
