import type { DeviceInput } from '@/lib/api/generated';

/** `blocked`: denied, and only the system settings can change it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'blocked';

export interface PushEvent {
  weekId: string;
  /** True if the user tapped the notification, false if it arrived in the foreground. */
  isOpened: boolean;
}

export interface Push {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  getToken(): Promise<DeviceInput>;
  /** May also report an unchanged token. Returns a function that unsubscribes. */
  onTokenChange(listener: (device: DeviceInput) => void): () => void;
  /** Also reports the tap that launched the app, once. Returns a function that unsubscribes. */
  onReceive(listener: (event: PushEvent) => void): () => void;
}
