import type { Push } from '@/lib/push/push';

export interface PushMessage {
  weekId: string;
  title: string;
  body: string;
}

/** Shows notifications on this device, with no push service behind it. */
export interface Notifier extends Pick<Push, 'getPermission' | 'requestPermission' | 'onReceive'> {
  showNotification(message: PushMessage): Promise<void>;
}
