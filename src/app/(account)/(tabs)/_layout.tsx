import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';

import { TabBar } from '@/components/navigation/TabBar';
import { useLogEntrySheet } from '@/hooks/useLogEntrySheet';

export default function TabsLayout(): ReactElement {
  const { openLogEntry } = useLogEntrySheet();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onAddPress={() => openLogEntry()} />}
    />
  );
}
