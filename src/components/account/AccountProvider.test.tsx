import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useUser';
import { getCacheKey } from '@/lib/auth/accountStorage';
import { buildUser } from '@/testing/factories';
import { renderInApp } from '@/testing/render';

function UserEmail() {
  return <Text>{useUser().email}</Text>;
}

async function cacheUserAndGoOffline() {
  await renderInApp(<UserEmail />);
  await waitFor(async () => {
    const cache = await AsyncStorage.getItem(getCacheKey(buildUser().id, 'queries'));
    expect(cache).toContain('user@example.com');
  });
  screen.unmount();
  onlineManager.setOnline(false);
}

test('starts offline from the cached user', async () => {
  await cacheUserAndGoOffline();

  await renderInApp(<UserEmail />);

  expect(await screen.findByText('user@example.com')).toBeOnTheScreen();
});

test('does not restore the cache of another account', async () => {
  await cacheUserAndGoOffline();

  await renderInApp(<UserEmail />, { user: buildUser({ id: 'another-account' }) });

  expect(await screen.findByText('That didn’t load')).toBeOnTheScreen();
});
