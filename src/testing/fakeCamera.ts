import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useImperativeHandle } from 'react';
import type { Ref } from 'react';

/** What the system answers to a request or a query. This module replaces expo-camera. */
export const cameraPermission = { status: 'granted', canAskAgain: true };

export const takePictureAsync = jest.fn();

const readPermission = jest.fn().mockImplementation(async () => ({ ...cameraPermission }));

export const useCameraPermissions = createPermissionHook({
  getMethod: readPermission,
  requestMethod: readPermission,
});

interface CameraViewProps {
  ref: Ref<unknown>;
  onCameraReady: () => void;
}

export function CameraView({ ref, onCameraReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  useEffect(onCameraReady, [onCameraReady]);
  return null;
}
