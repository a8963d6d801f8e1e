import { TextInput } from 'react-native';

import type { DeviceServices } from '@/lib/services';

import { BrowserDateTimeField } from './BrowserDateTimeField';
import { browserFileCache } from './browserFileCache';
import { browserSelfieFiles } from './browserSelfieFiles';
import { browserSharing } from './browserSharing';
import { browserTokenStore } from './browserTokenStore';

/** Defines two functions that BottomSheetTextInput calls and react-native-web lacks. */
function extendTextInput(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus'),
  });
  // The sheet looks up an input's node as it does a scroll view's, and warns if it cannot.
  Object.assign(HTMLInputElement.prototype, {
    getNativeScrollRef(this: HTMLInputElement) {
      return this;
    },
  });
}

export function createBrowserServices(): DeviceServices {
  extendTextInput();

  return {
    tokenStore: browserTokenStore,
    fileCache: browserFileCache,
    selfieFiles: browserSelfieFiles,
    sharing: browserSharing,
    DateTimeField: BrowserDateTimeField,
  };
}
