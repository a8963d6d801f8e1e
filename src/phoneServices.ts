import { NativeDateTimeField } from '@/components/ui/NativeDateTimeField';
import { secureTokenStore } from '@/lib/auth/secureTokenStore';
import { diskFileCache } from '@/lib/files/diskFileCache';
import { diskSelfieFiles } from '@/lib/files/diskSelfieFiles';
import { nativeSharing } from '@/lib/files/nativeSharing';
import type { DeviceServices } from '@/lib/services';

export function createPhoneServices(): DeviceServices {
  return {
    tokenStore: secureTokenStore,
    fileCache: diskFileCache,
    selfieFiles: diskSelfieFiles,
    sharing: nativeSharing,
    DateTimeField: NativeDateTimeField,
  };
}
