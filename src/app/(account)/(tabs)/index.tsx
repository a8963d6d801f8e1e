import type { ReactElement } from 'react';

import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { Screen } from '@/components/ui/Screen';

export default function HomeRoute(): ReactElement {
  return (
    <Screen hasTabBar>
      <HomeSkeleton />
    </Screen>
  );
}
