import { useCallback, useEffect, useImperativeHandle, useState } from 'react';
import type { Ref } from 'react';

/** What the system answers to a request or a query. This module replaces expo-camera. */
export const cameraPermission = { status: 'granted', canAskAgain: true };

export const takePictureAsync = jest.fn();

export function useCameraPermissions() {
  const [permission, setPermission] = useState({ ...cameraPermission });
  const readPermission = useCallback(async () => setPermission({ ...cameraPermission }), []);
  return [permission, readPermission, readPermission];
}

interface CameraViewProps {
  ref: Ref<unknown>;
  onCameraReady: () => void;
}

export function CameraView({ ref, onCameraReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(onCameraReady, [onCameraReady]);
  return null;
}
