import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { pressButton } from '@/testing/actions';
import { pressAndroidBack, testOnAndroid } from '@/testing/androidBack';
import { buildUser } from '@/testing/factories';
import * as mockCamera from '@/testing/fakeCamera';
import * as mockManipulator from '@/testing/fakeImageManipulator';
import { mockApi } from '@/testing/mockApi';
import { renderInApp } from '@/testing/render';

import { PhotoScreen } from './PhotoScreen';

jest.mock('expo-camera', () => mockCamera);
jest.mock('expo-image-manipulator', () => mockManipulator);
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const { cameraPermission, takePictureAsync } = mockCamera;
const { imageFiles } = mockManipulator;

const ORIGINAL_URI = 'file:///original';
const NEW_PHOTO = { ...buildUser().photo, id: 'photo-2' };

beforeEach(() => {
  imageFiles.set(ORIGINAL_URI, { width: 800, height: 600, format: 'jpeg' });
  Object.assign(cameraPermission, { status: 'granted', canAskAgain: true });
  takePictureAsync.mockResolvedValue({ uri: ORIGINAL_URI });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: ORIGINAL_URI }] });
});

async function renderCropPreview() {
  const { services } = await renderInApp(<PhotoScreen />);
  await pressButton('Choose from library');
  await screen.findByText('Looks like you?');
  return services;
}

async function submitPhoto(services) {
  mockApi.onPut('/photo').reply(200, NEW_PHOTO);
  await pressButton('Use this photo');
  await screen.findByText(/Photo saved/);
  return imageFiles.get(services.selfieFiles.createUploadOptions.mock.lastCall[0]);
}

describe('upload', () => {
  test('goes back once the photo is saved', async () => {
    await submitPhoto(await renderCropPreview());

    expect(router.back).toHaveBeenCalledTimes(1);
  });

  test('sends an 8000x6000 HEIC as a 1024 px square JPEG', async () => {
    imageFiles.set(ORIGINAL_URI, { width: 8000, height: 6000, format: 'heic' });

    const upload = await submitPhoto(await renderCropPreview());

    expect(upload).toEqual({ width: 1024, height: 1024, format: 'jpeg' });
  });

  test.each([
    ['a.heic', 'jpeg'],
    ['b.jpg', 'heic'],
  ])('sends %s, whose content is %s, as JPEG', async (fileName, format) => {
    const uri = `file:///${fileName}`;
    imageFiles.set(uri, { width: 800, height: 600, format });
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri }] });

    expect(await submitPhoto(await renderCropPreview())).toMatchObject({ format: 'jpeg' });
  });

  test('does not enlarge a small photo', async () => {
    expect(await submitPhoto(await renderCropPreview())).toMatchObject({ width: 600 });
  });

  test('sends the region that the buttons select', async () => {
    const services = await renderCropPreview();
    await pressButton('Adjust with buttons');
    await pressButton('Zoom in');

    expect(await submitPhoto(services)).toMatchObject({ width: 480 });
  });

  test('deletes the local selfies when the screen closes', async () => {
    const services = await renderCropPreview();
    await submitPhoto(services);

    screen.unmount();

    expect(services.selfieFiles.deleteAllFiles).toHaveBeenCalledTimes(1);
  });

  test.each([
    [422, { code: 'no_face' }, /couldn’t find a face/],
    [413, { code: 'photo_too_large' }, /too large/],
    [413, '<html>A proxy page</html>', /too large/],
    [415, { code: 'unsupported_format' }, /kind of file/],
    [422, { code: 'corrupt_photo' }, /damaged/],
    [403, { code: 'consent_required' }, /portraits are off/],
  ])('explains the response %i %j', async (status, body, expectedMessage) => {
    mockApi.onPut('/photo').reply(status, body);
    await renderCropPreview();

    await pressButton('Use this photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('Retry sends the same photo after a network error', async () => {
    mockApi.onPut('/photo').networkErrorOnce().onPut('/photo').replyOnce(200, NEW_PHOTO);
    await renderCropPreview();
    await pressButton('Use this photo');

    await pressButton('Retry');

    expect(await screen.findByText(/Photo saved/)).toBeOnTheScreen();
    expect(launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  });
});

describe('library', () => {
  test('a cancelled picker changes nothing', async () => {
    launchImageLibraryAsync.mockResolvedValue({ assets: null });
    await renderInApp(<PhotoScreen />);

    await pressButton('Choose from library');
    await waitFor(() => expect(launchImageLibraryAsync).toHaveBeenCalled());

    expect(await screen.findByRole('button', { name: 'Choose from library' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a file that is not an image gets a message', async () => {
    imageFiles.delete(ORIGINAL_URI);
    await renderInApp(<PhotoScreen />);

    await pressButton('Choose from library');

    expect(await screen.findByRole('alert')).toHaveTextContent(/won’t open/);
  });

  testOnAndroid('the back button returns from the preview to the sources', async () => {
    await renderCropPreview();

    pressAndroidBack();

    expect(screen.getByText('Start with today')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  async function renderCamera() {
    await renderInApp(<PhotoScreen />);
    await pressButton('Take a selfie');
  }

  test('Retake returns from the preview to the camera', async () => {
    await renderCamera();
    await pressButton('Take photo');

    await pressButton('Retake');

    expect(screen.getByText('Look in the mirror')).toBeOnTheScreen();
  });

  test('a failed capture gets a message', async () => {
    takePictureAsync.mockRejectedValue(new Error('The camera is in use.'));
    await renderCamera();

    await pressButton('Take photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(/camera isn’t working/);
  });

  test('the library is offered when the permission is denied', async () => {
    cameraPermission.status = 'denied';
    await renderCamera();
    await screen.findByText('The camera is off');

    await pressButton('Choose from library');

    expect(await screen.findByText('Looks like you?')).toBeOnTheScreen();
  });

  test('the system settings are offered when the prompt is blocked', async () => {
    Object.assign(cameraPermission, { status: 'denied', canAskAgain: false });
    await renderCamera();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('opens on return from the system settings with the permission granted', async () => {
    Object.assign(cameraPermission, { status: 'denied', canAskAgain: false });
    await renderCamera();
    await screen.findByText('The camera is off');

    act(() => focusManager.setFocused(false));
    cameraPermission.status = 'granted';
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Look in the mirror')).toBeOnTheScreen();
  });
});
