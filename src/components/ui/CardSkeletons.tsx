import type { ReactElement } from 'react';

import { CARD_GAP } from '@/constants/layout';

import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';

/** The loading state of a column of cards. */
export function CardSkeletons({ heights }: { heights: number[] }): ReactElement {
  return (
    <SkeletonGroup style={{ gap: CARD_GAP }}>
      {heights.map((height, index) => (
        <Skeleton key={index} style={{ height }} />
      ))}
    </SkeletonGroup>
  );
}
