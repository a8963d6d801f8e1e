import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { randomUUID } from 'node:crypto';

import { getCacheKey } from '@/lib/auth/accountStorage';
import { createPortraitsQuery } from '@/lib/portraits/queries';
import { buildUser, buildWeek } from '@/testing/factories';
import { buildWeekPortraits } from '@/testing/revealApi';

import { createApiClient } from './client';
import { createPersistOptions, createQueryClient } from './queryCache';
import { USER_KEY, WEEK_LIST_KEY } from './queryKeys';

/** Android cannot read a larger AsyncStorage value. */
const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;
const weeks = Array.from({ length: 20 * 52 }, () => buildWeek({ id: randomUUID() }));

function getPortraitsKey({ id }) {
  return createPortraitsQuery(createApiClient(''), id).queryKey;
}

async function restoreCache() {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ queryClient, ...createPersistOptions('account', () => true) });
  return queryClient;
}

describe('after twenty years of viewed weeks', () => {
  beforeEach(async () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(USER_KEY, buildUser());
    queryClient.setQueryData(WEEK_LIST_KEY, { pages: [{ items: weeks }], pageParams: [null] });
    for (const week of weeks) {
      jest.setSystemTime(Date.now() + 1);
      queryClient.setQueryData(getPortraitsKey(week), buildWeekPortraits(week.id));
    }
    await persistQueryClientSave({ queryClient, ...createPersistOptions('account', () => true) });
  });

  test('the stored cache fits in an Android row', async () => {
    const storedCache = await AsyncStorage.getItem(getCacheKey('account', 'queries'));

    expect(Buffer.byteLength(storedCache)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
  });

  test.each([
    ['the user', USER_KEY],
    ['the week list', WEEK_LIST_KEY],
    ['the week viewed last', getPortraitsKey(weeks.at(-1))],
  ])('%s is restored', async (_name, queryKey) => {
    expect((await restoreCache()).getQueryData(queryKey)).toBeDefined();
  });
});
