import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/welcome/SignInScreen';

export default function SignInRoute(): ReactElement {
  return <SignInScreen />;
}
