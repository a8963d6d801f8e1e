import { useState } from 'react';
import type { ReactElement } from 'react';

import { PhotoFlow } from '@/components/photo/PhotoFlow';
import { Screen } from '@/components/ui/Screen';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useUser } from '@/hooks/useUser';
import { translate } from '@/i18n';
import { getFirstIncompleteStep } from '@/lib/onboarding';

import { ConsentStep } from './ConsentStep';
import { NotificationsStep } from './NotificationsStep';
import { StepProgress } from './StepProgress';

/** The server holds the progress, so a restart resumes at the first incomplete step. */
export function OnboardingScreen(): ReactElement {
  const firstIncompleteStep = getFirstIncompleteStep(useUser());
  const [step, setStep] = useState(firstIncompleteStep);
  const openNotificationsStep = (): void => setStep('notifications');

  // Back returns to a skipped step. With none, it leaves the app as on any first screen.
  const hasSkippedStep = step === 'notifications' && firstIncompleteStep !== step;
  useBackHandler(hasSkippedStep ? () => setStep(firstIncompleteStep) : null);

  return (
    <Screen>
      <StepProgress step={step} />
      {step === 'consent' && (
        <ConsentStep
          onAccepted={(user) => setStep(getFirstIncompleteStep(user))}
          onDeclined={openNotificationsStep}
        />
      )}
      {step === 'photo' && (
        <PhotoFlow
          cancelLabel={translate('common.notNow')}
          onUploaded={openNotificationsStep}
          onCancel={openNotificationsStep}
        />
      )}
      {step === 'notifications' && <NotificationsStep />}
    </Screen>
  );
}
