import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { ColorName } from '@/constants/colors';
import { translate } from '@/i18n';
import type { BillingProblem } from '@/lib/billing/billing';

interface Appearance {
  icon: LucideIcon;
  color: ColorName;
}

const INFORMATION: Appearance = { icon: Info, color: 'onBackground' };
const DELAY: Appearance = { icon: Clock, color: 'onBackgroundWarning' };
const FAILURE: Appearance = { icon: CircleAlert, color: 'onBackgroundError' };

const APPEARANCES: Record<BillingProblem, Appearance> = {
  cancelled: INFORMATION,
  failed: FAILURE,
  pending: DELAY,
  unverified: DELAY,
  ownedByOtherAccount: INFORMATION,
  nothingToRestore: INFORMATION,
  restoreCancelled: INFORMATION,
  restoreFailed: FAILURE,
};

export function CheckoutNotice({ problem }: { problem: BillingProblem }): ReactElement {
  const message = translate(`paywall.problems.${problem}`);
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return <Notice {...APPEARANCES[problem]} message={message} />;
}
