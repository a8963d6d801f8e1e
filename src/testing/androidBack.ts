import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Declares a test of Android's back button, which the iOS project leaves out. */
export function testOnAndroid(name: string, run: () => Promise<void>) {
  if (Platform.OS === 'android') {
    test(name, run);
  }
}

export function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
