import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RevealScreen } from '@/components/reveal/RevealScreen';

export default function RevealRoute(): ReactElement {
  const { weekId } = useLocalSearchParams<{ weekId?: string }>();
  // The slider writes the parameter too, so a link to any week always changes the selection.
  return (
    <RevealScreen
      weekId={weekId}
      isFocused={useIsFocused()}
      onSelectWeek={(selectedId) => router.setParams({ weekId: selectedId })}
    />
  );
}
