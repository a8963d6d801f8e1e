import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { translate } from '@/i18n';
import type { TranslationKey } from '@/i18n';

import type { Account } from './accounts';
import { ConsoleMonitor } from './ConsoleMonitor';
import { APP_PORT, APP_URL } from './environment';

interface LaunchOptions {
  /** Omit it to launch signed out. */
  account?: Account;
  path?: string;
  notificationPermission?: 'granted' | 'blocked';
}

const APP_FILES_GLOB = `${APP_URL}/**`;

type Name = string | RegExp;

/** One phone: a page whose storage no other page shares. */
export class Device {
  readonly console: ConsoleMonitor;

  constructor(readonly page: Page) {
    this.console = new ConsoleMonitor(page);
  }

  async launchApp({ account, path = '/', notificationPermission }: LaunchOptions = {}) {
    // A development bundle connects to Metro for hot reloads, and warns if it cannot.
    await this.page.routeWebSocket(
      (url) => url.port === String(APP_PORT),
      () => {},
    );
    // The script is disposed so that a restart keeps what the app itself has stored.
    const storageScript = await this.page.addInitScript(
      (items) => Object.assign(localStorage, items),
      {
        ...(account && { 'dev/sessionToken': account.token }),
        ...(notificationPermission && { 'dev/notificationPermission': notificationPermission }),
      },
    );
    await this.page.goto(path);
    await storageScript.dispose();
  }

  async restartApp() {
    await this.page.reload();
  }

  /** Like an installed app, the bundle and its assets still load. */
  async goOffline() {
    this.console.allowNetworkFailure('ERR_INTERNET_DISCONNECTED');
    await this.page.route(APP_FILES_GLOB, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(true);
  }

  async goOnline() {
    await this.page.context().setOffline(false);
    await this.page.unroute(APP_FILES_GLOB);
  }

  getByRole(role: Parameters<Page['getByRole']>[0], name?: Name): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name): Locator {
    return this.getByRole('button', name);
  }

  /** Matches a substring. Screens that are mounted but hidden are left out. */
  getByText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getByTranslation(key: TranslationKey): Locator {
    return this.getByText(translate(key));
  }

  async tapButton(name: Name) {
    await this.getButton(name).click();
  }

  /** Taps the button in the open sheet or dialog, where the screen behind may repeat `name`. */
  async tapDialogButton(name: Name) {
    await this.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: 'Today' | 'Reveal' | 'History' | 'Settings') {
    await this.getByRole('tab', name).click();
  }

  async fillField(label: string, text: string) {
    const field = this.getByRole('textbox', label);
    // Unlike `fill`, a click waits until a sheet has stopped moving.
    await field.click();
    await field.fill(text);
  }

  /** Taps a button that shares a file, and returns the file's bytes. */
  async shareFile(buttonName: Name) {
    const download = this.page.waitForEvent('download');
    await this.tapButton(buttonName);
    return readFile(await (await download).path());
  }
}
