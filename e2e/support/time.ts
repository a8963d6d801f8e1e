import { addHours } from 'date-fns/addHours';

import { getUser } from './accounts';
import type { Account } from './accounts';
import type { Device } from './Device';

/** Hours from the week's close, on Sunday at 19:00. */
const HOUR_OFFSETS = { thursdayMorning: -82, sundayAfternoon: -3, sundayEvening: 1 };

/** Starts the device's clock at `time` of the account's open week. Call it before the launch. */
export async function setClock(device: Device, account: Account, time: keyof typeof HOUR_OFFSETS) {
  const { endsAt } = (await getUser(account)).currentWeek;
  await device.page.clock.install({ time: addHours(endsAt, HOUR_OFFSETS[time]) });
}
