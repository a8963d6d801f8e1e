import { setTimezone } from '@/testing/timezone';

import { planReminders } from './reminderPlan';

test('21:00 stays 21:00 after travel from New York to Los Angeles', () => {
  setTimezone('America/New_York');
  const newYorkReminders = planReminders('21:00');

  setTimezone('America/Los_Angeles');

  expect(planReminders('21:00')).toEqual(newYorkReminders);
});

test('a launch on the day that DST starts keeps a time in the skipped hour', () => {
  setTimezone('America/Los_Angeles');
  jest.setSystemTime(new Date('2027-03-14T20:00:00Z'));

  expect(planReminders('02:30')[0]).toMatchObject({ weekday: 2, hour: 2, minute: 30 });
});
