export const API_PORT = 8200;
export const APP_PORT = 8201;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const COLOR_SCHEMES = ['light', 'dark'] as const;
export const VIEWPORTS = {
  regular: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

const NOON_HOUR = 12;

/** The `Etc` zones invert the sign: Etc/GMT-3 is three hours ahead of UTC. */
function selectNoonTimezone(now: Date): string {
  const hoursBehindUtc = now.getUTCHours() - NOON_HOUR;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

/** It is about noon in this zone, so that no test crosses midnight or Sunday's close. */
export const TIMEZONE = selectNoonTimezone(new Date());
