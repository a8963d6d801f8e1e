import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { useUser } from '@/hooks/useUser';
import type { User } from '@/lib/api/generated';

import { ConsentSheet } from './ConsentSheet';

interface PortraitSetup {
  /** Asks for what portraits still need: consent if it is off, then a photo if there is none. */
  startSetup: () => void;
  /** Asks for consent if it is off, then for a photo, even if there is one. */
  startPhotoChange: () => void;
  /** Render it in a component that stays mounted once consent is granted. */
  consentSheet: ReactElement | null;
}

type PhotoRequest = 'ifMissing' | 'always';

function requestPhoto(user: User, request: PhotoRequest): void {
  if (request === 'always' || !user.photo) {
    router.push('/photo');
  }
}

export function usePortraitSetup(): PortraitSetup {
  const user = useUser();
  // Set while the consent sheet is open.
  const [pendingRequest, setPendingRequest] = useState<PhotoRequest | null>(null);

  function startRequest(request: PhotoRequest): void {
    if (user.consent.aiPortraitGranted) {
      requestPhoto(user, request);
    } else {
      setPendingRequest(request);
    }
  }

  return {
    startSetup: () => startRequest('ifMissing'),
    startPhotoChange: () => startRequest('always'),
    consentSheet: pendingRequest && (
      <ConsentSheet
        onAccepted={(updatedUser) => {
          setPendingRequest(null);
          requestPhoto(updatedUser, pendingRequest);
        }}
        onClose={() => setPendingRequest(null)}
      />
    ),
  };
}
