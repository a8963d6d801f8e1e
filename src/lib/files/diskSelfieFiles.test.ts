import NativeFormData from 'react-native/Libraries/Network/FormData';

import { diskSelfieFiles } from './diskSelfieFiles';

const mockDeleteDirectory = jest.fn();

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: jest.fn(),
  Directory: jest.fn((parent, name) => ({
    exists: true,
    delete: () => mockDeleteDirectory(`${parent}/${name}`),
  })),
}));

/** Runs an upload through axios's real adapter, and returns what reaches XMLHttpRequest. */
function captureUpload(uri: string) {
  return new Promise((resolve) => {
    const headers = {};
    globalThis.FormData = NativeFormData;
    globalThis.XMLHttpRequest = jest.fn(() => ({
      open: jest.fn(),
      setRequestHeader: (name, value) => Object.assign(headers, { [name]: value }),
      send: (body) => resolve({ headers, body }),
    }));
    // axios reads both globals when it loads.
    jest.resetModules();
    const { createApiClient } = jest.requireActual('@/lib/api/client');
    const { uploadPhoto } = jest.requireActual('@/lib/api/generated');
    void diskSelfieFiles
      .createUploadOptions(uri)
      .then((options) => uploadPhoto({ client: createApiClient(''), ...options }));
  });
}

test('React Native sends the selfie as a file part', async () => {
  const { body } = await captureUpload('file:///selfie.jpg');

  expect(body.getParts()).toEqual([
    expect.objectContaining({
      uri: 'file:///selfie.jpg',
      headers: {
        'content-disposition': 'form-data; name="photo"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    }),
  ]);
});

test('the upload leaves the content type to React Native, which adds the boundary', async () => {
  const { headers } = await captureUpload('file:///selfie.jpg');

  expect(headers).not.toHaveProperty('Content-Type');
});

test('deletes the selfies and keeps the cached portraits', async () => {
  await diskSelfieFiles.deleteAllFiles();

  expect(mockDeleteDirectory.mock.calls.flat()).toEqual([
    'cache/Camera',
    'cache/ImagePicker',
    'cache/ImageManipulator',
  ]);
});
