import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { trackConnectivity } from '@/lib/connectivity';
import type { Services } from '@/lib/services';

const routes = require.context('./app');

export function registerApp(services: Services): void {
  trackConnectivity(services.apiUrl);

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
