import type { DeviceServices } from '@/lib/services';
import { TextInput } from 'react-native';

import { BrowserDateTimeField } from './BrowserDateTimeField';
import { browserFileCache } from './browserFileCache';
import { browserSelfieFiles } from './browserSelfieFiles';
import { browserSharing } from './browserSharing';
import { browserTokenStore } from './browserTokenStore';

export function createBrowserServices(): DeviceServices {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  return {
    tokenStore: browserTokenStore,
    fileCache: browserFileCache,
    selfieFiles: browserSelfieFiles,
    sharing: browserSharing,
    DateTimeField: BrowserDateTimeField,
  };
}
