import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useUser } from '@/hooks/useUser';
import type { User } from '@/lib/api/generated';

import { ConsentSheet } from './ConsentSheet';

interface PortraitSetup {
  /** Asks for what portraits still need: consent if it is off, then a photo if there is none. */
  startSetup: () => void;
  /** Render it in a component that stays mounted once consent is granted. */
  consentSheet: ReactElement | null;
}

function requestMissingPhoto(user: User): void {
  if (!user.photo) {
    router.push('/photo');
  }
}

export function usePortraitSetup(): PortraitSetup {
  const user = useUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function startSetup(): void {
    if (user.consent.aiPortraitGranted) {
      requestMissingPhoto(user);
    } else {
      setIsSheetOpen(true);
    }
  }

  function handleAccepted(updatedUser: User): void {
    setIsSheetOpen(false);
    requestMissingPhoto(updatedUser);
  }

  return {
    startSetup,
    consentSheet: isSheetOpen ? (
      <ConsentSheet onAccepted={handleAccepted} onClose={() => setIsSheetOpen(false)} />
    ) : null,
  };
}
