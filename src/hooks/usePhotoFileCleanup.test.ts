import { waitFor } from '@testing-library/react-native';

import { resumeApp } from '@/testing/actions';
import { buildUser } from '@/testing/factories';
import { mockApi } from '@/testing/mockApi';
import { renderHookInApp } from '@/testing/renderHookInApp';

import { usePhotoFileCleanup } from './usePhotoFileCleanup';

test.each([
  ['deleted', null],
  ['replaced', { ...buildUser().photo, id: 'photo-2' }],
])('deletes the cached file of a photo that is %s', async (_change, photo) => {
  const useCleanup = jest.fn(usePhotoFileCleanup);
  const { services } = await renderHookInApp(useCleanup);
  await waitFor(() => expect(useCleanup).toHaveBeenCalled());
  mockApi.onGet('/me').reply(200, buildUser({ photo }));

  await resumeApp();

  await waitFor(() =>
    expect(services.fileCache.deleteFile.mock.calls).toEqual([['photo-photo-1.jpg']]),
  );
});
