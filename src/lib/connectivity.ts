import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds `onlineManager` and `focusManager`, which the whole app reads and subscribes to. */
export function trackConnectivity(apiUrl: string): void {
  // The default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => {
      setOnline(state.isConnected !== false && state.isInternetReachable !== false);
    }),
  );
  AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    // iOS reports no change of network to an app in the background.
    if (status === 'active') {
      void NetInfo.refresh();
    }
  });
}
