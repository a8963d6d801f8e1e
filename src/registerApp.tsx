import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { Fragment } from 'react';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { CrashBoundary } from '@/components/crash/CrashBoundary';
import { ServicesContext } from '@/hooks/useServices';
import { trackConnectivity } from '@/lib/connectivity';
import { createCrashReporter, installGlobalErrorHandler } from '@/lib/crash/crashReporter';
import type { Services } from '@/lib/services';

const routes = require.context('./app');

export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const reportError = createCrashReporter(services.apiUrl);
  installGlobalErrorHandler(reportError);
  trackConnectivity(services.apiUrl);

  function App(): ReactElement {
    return (
      <CrashBoundary reportError={reportError}>
        <ServicesContext value={services}>
          <Wrapper>
            <ExpoRoot context={routes} />
          </Wrapper>
        </ServicesContext>
      </CrashBoundary>
    );
  }

  registerRootComponent(App);
}
