import { Linking } from 'react-native';

import type { Entitlement } from '@/lib/api/generated';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

/** Opens the page of the store that sold the subscription, which may not be this phone's. */
export async function openSubscriptionManagement({ store }: Entitlement): Promise<void> {
  await Linking.openURL(store === 'play_store' ? PLAY_STORE_URL : APP_STORE_URL);
}
