import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_GAP } from '@/constants/layout';
import { translate } from '@/i18n';

import { Skeleton } from './Skeleton';

/** The loading state of a column of cards. */
export function CardSkeletons({ heights }: { heights: number[] }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={translate('common.loading')}
      style={{ gap: CARD_GAP }}
    >
      {heights.map((height, index) => (
        <Skeleton key={index} style={{ height }} />
      ))}
    </View>
  );
}
