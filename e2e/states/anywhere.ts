import type { User } from '@/lib/api/generated';

import type { ScreenStates } from './state';
import { createAccount } from '../support/accounts';
import { patchResponses } from '../support/interception';

export const anywhereStates: ScreenStates = {
  async crash(device) {
    await patchResponses<User>(device, '/me', (user) => ({
      ...user,
      currentWeek: { ...user.currentWeek, endsAt: 'not a timestamp' },
    }));
    device.console.allowRenderError('Invalid time value');
    await device.launchApp({ account: await createAccount({ hasConsent: false }) });
    return device.getButton('Restart');
  },

  async 'unknown-link'(device) {
    await device.launchApp({ path: '/no-such-screen' });
    return device.getByTranslation('crash.unknownLink.title');
  },
};
