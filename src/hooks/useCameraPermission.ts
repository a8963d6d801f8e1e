import { focusManager } from '@tanstack/react-query';
import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { Linking } from 'react-native';

interface CameraPermission {
  /** `blocked`: denied, and only the system settings can change it. */
  status: 'undetermined' | 'granted' | 'denied' | 'blocked';
  /** Shows the system prompt, or opens the system settings once the prompt is blocked. */
  requestPermission: () => Promise<unknown>;
}

/** Shows the system prompt on mount, and notices a change made in the system settings. */
export function useCameraPermission(): CameraPermission {
  const [permission, showPrompt, refreshPermission] = useCameraPermissions({ request: true });

  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && void refreshPermission()),
    [refreshPermission],
  );

  if (permission?.status === 'denied' && !permission.canAskAgain) {
    return { status: 'blocked', requestPermission: () => Linking.openSettings() };
  }
  return { status: permission?.status ?? 'undetermined', requestPermission: showPrompt };
}
