import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of `process.env`; only the real one changes the timezone of `Date`. */
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const originalTimezone = environment.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the device's timezone until the current test ends. */
export function setTimezone(timezone: string): void {
  environment.TZ = timezone;
}

afterEach(() => setTimezone(originalTimezone));
