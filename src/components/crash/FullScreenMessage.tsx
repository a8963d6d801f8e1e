import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';

interface FullScreenMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The button at the bottom. */
  children: ReactNode;
}

export function FullScreenMessage({
  children,
  ...messageProps
}: FullScreenMessageProps): ReactElement {
  return (
    <Screen>
      <Logo />

      <StatusMessage {...messageProps} />

      {children}
    </Screen>
  );
}
