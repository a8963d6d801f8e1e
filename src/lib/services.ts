import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { PhotoUpload } from '@/lib/api/generated';
import type { Session } from '@/lib/auth/sessionStore';
import type { Billing } from '@/lib/billing/billing';
import type { Push } from '@/lib/push/push';
import type { Reminders } from '@/lib/reminders/reminders';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Files of the signed-in account. The cache is cleared whenever a session ends. */
export interface FileCache {
  /** Returns the file's local URI, or null if it is not cached. */
  findFile(name: string): Promise<string | null>;
  /** Returns the file's local URI. */
  writeFile(name: string, content: Uint8Array<ArrayBuffer> | string): Promise<string>;
  deleteFile(name: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

/** The files that the camera, the picker and the image manipulator write. */
export interface SelfieFiles {
  /** Returns the options of `uploadPhoto` that send the JPEG at `uri`. */
  createUploadOptions(uri: string): Promise<{ body: PhotoUpload; bodySerializer?: () => unknown }>;
  deleteAllFiles(): Promise<void>;
}

export interface Sharing {
  /** Returns a JPEG of `view`, scaled to `size` in pixels. */
  captureView(
    view: View,
    size: { width: number; height: number },
  ): Promise<Uint8Array<ArrayBuffer>>;
  /** On iOS it never settles if the user picks an app and then cancels in that app. */
  shareFile(uri: string, mimeType: 'image/jpeg' | 'text/csv'): Promise<void>;
}

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

/** What the operating system provides, and the browser preview replaces. */
export interface DeviceServices {
  tokenStore: TokenStore;
  fileCache: FileCache;
  selfieFiles: SelfieFiles;
  sharing: Sharing;
  DateTimeField: ComponentType<DateTimeFieldProps>;
}

/** Everything that an entry point passes to `registerApp`. */
export interface Services extends DeviceServices {
  apiUrl: string;
  push: Push;
  reminders: Reminders;
  createBilling: (session: Session) => Billing;
}
