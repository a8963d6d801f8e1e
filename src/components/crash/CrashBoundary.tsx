import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Component } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { translate } from '@/i18n';
import type { CrashReporter } from '@/lib/crash/crashReporter';

import { FullScreenMessage } from './FullScreenMessage';

interface CrashBoundaryProps extends PropsWithChildren {
  reportError: CrashReporter;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Sits above the router and every provider, so the crash screen may depend on none of them. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    // After a crash at launch, the splash screen would cover the crash screen.
    hideSplashScreen();
    void this.props.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <SafeAreaProvider>
        <StatusBar style="light" />
        <FullScreenMessage
          icon={CloudLightning}
          title={translate('crash.title')}
          message={translate('crash.message')}
        >
          <Button
            icon={RotateCcw}
            label={translate('crash.restart')}
            onPress={() => reloadAppAsync()}
          />
        </FullScreenMessage>
      </SafeAreaProvider>
    );
  }
}
