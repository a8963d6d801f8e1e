import type { LucideIcon } from 'lucide-react-native';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/colors';
import { translate } from '@/i18n';
import type { Drift } from '@/lib/api/generated';

import { Badge } from './Badge';

type Surface = 'card' | 'background';

const DRIFT_LOOKS: Record<Drift, { icon: LucideIcon } & Record<Surface, ColorName>> = {
  toward_best: { icon: TrendingUp, card: 'success', background: 'onBackgroundSuccess' },
  steady: { icon: MoveRight, card: 'onCardMuted', background: 'onBackgroundMuted' },
  toward_worst: { icon: TrendingDown, card: 'warning', background: 'onBackgroundWarning' },
};

interface DriftBadgeProps {
  drift: Drift;
  surface: Surface;
}

export function DriftBadge({ drift, surface }: DriftBadgeProps): ReactElement {
  const look = DRIFT_LOOKS[drift];
  return <Badge label={translate(`drift.${drift}`)} icon={look.icon} color={look[surface]} />;
}
