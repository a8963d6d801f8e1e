import type { ScreenStates } from './state';
import { createAccount } from '../support/accounts';
import { getDemoAccount } from '../support/demoAccounts';
import { closeWeek } from '../support/devRoutes';
import { API_URL } from '../support/environment';
import { launchOnTab } from '../support/flows';
import { rejectRequests } from '../support/interception';

const WEEKS_PER_PAGE = 12;

export const historyStates: ScreenStates = {
  async empty(device) {
    await launchOnTab(device, await createAccount(), 'history');
    return device.getByTranslation('history.emptyTitle');
  },

  async list(device) {
    await launchOnTab(device, getDemoAccount('pro'), 'history');
    return device.getByTranslation('history.chartTitle');
  },

  async 'loading-more'(device) {
    const account = await createAccount({ hasConsent: false });
    for (let weekIndex = 0; weekIndex <= WEEKS_PER_PAGE; weekIndex += 1) {
      await closeWeek(account.email);
    }
    // The refetch that follows a socket's connection would cancel the held request.
    await device.page.routeWebSocket(/socket\.io/, () => {});
    await device.page.route(`${API_URL}/weeks?cursor=*`, () => {});
    await launchOnTab(device, account, 'history');
    const button = device.getButton('Load earlier weeks');
    await button.scrollIntoViewIfNeeded();
    return button.and(device.page.locator('[aria-busy=true]'));
  },

  async error(device) {
    await rejectRequests(device, '/weeks', 500, 'internal_server_error');
    await launchOnTab(device, await createAccount(), 'history');
    return device.getByTranslation('common.loadFailedTitle');
  },
};
