import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { DeepDiveScreen } from '@/components/deepDive/DeepDiveScreen';

export default function DeepDiveRoute(): ReactElement {
  const { weekId } = useLocalSearchParams<{ weekId: string }>();
  return <DeepDiveScreen weekId={weekId} />;
}
