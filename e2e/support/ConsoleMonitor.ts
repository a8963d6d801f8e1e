import type { Page } from '@playwright/test';

/** The lines that Chromium itself logs for a failed request. */
const NETWORK_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Collects a page's uncaught errors, console errors and console warnings. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedFailures: string[] = [];
  private readonly allowedErrors: string[] = [];

  constructor(page: Page) {
    page.on('pageerror', (error) => this.messages.push(`Uncaught ${error.stack}`));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
  }

  /** Allows Chromium's line for a failed request if its reason or URL contains `text`. */
  allowNetworkFailure(text: string) {
    this.allowedFailures.push(text);
  }

  /** Allows React's report of the render error that a test of the crash screen causes. */
  allowRenderError(text: string) {
    this.allowedErrors.push(text);
  }

  listUnexpectedMessages() {
    return this.messages.filter((message) => {
      const isNetworkFailure = NETWORK_FAILURE_PATTERN.test(message);
      const allowedTexts = isNetworkFailure ? this.allowedFailures : this.allowedErrors;
      return !allowedTexts.some((text) => message.includes(text));
    });
  }
}
