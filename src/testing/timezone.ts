import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of `process.env`; only the real one changes the timezone of `Date`. */
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Sets the device's timezone. Each test starts in UTC. */
export function setTimezone(timezone: string): void {
  environment.TZ = timezone;
}
