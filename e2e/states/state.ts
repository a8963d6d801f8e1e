import type { Locator } from '@playwright/test';

import type { Device } from '../support/Device';

/** Drives the app to a state, and returns an element that is visible only in that state. */
export type DriveToState = (device: Device) => Promise<Locator>;

/** A screen's states by name. */
export type ScreenStates = Record<string, DriveToState>;
