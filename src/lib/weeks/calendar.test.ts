import { setTimezone } from '@/testing/timezone';

import { computeNextRollover, computeOpenWeek, listWeekDates } from './calendar';
import vectors from '../../../test-vectors.json';

const BERLIN_WEEK = { startDate: '2027-01-11', endsAt: '2027-01-17T18:00:00Z' };

function computeWeekIn(timezone: string, now: string, knownWeek = BERLIN_WEEK) {
  setTimezone(timezone);
  return computeOpenWeek(knownWeek, new Date(now));
}

test.each(vectors.weekRollover)(
  'rolls over to $startDate in $timezone at $now',
  ({ timezone, now, startDate, endsAt }) => {
    const oldWeek = { startDate: '2026-01-05', endsAt: '2026-01-11T19:00:00Z' };

    const week = computeWeekIn(timezone, now, oldWeek);

    expect([week.startDate, new Date(week.endsAt)]).toEqual([startDate, new Date(endsAt)]);
  },
);

test('the default date is local, not UTC', () => {
  expect(computeWeekIn('America/Chicago', '2027-01-14T02:25:00Z').defaultDate).toBe('2027-01-13');
});

test('a timezone change keeps the close of the open week', () => {
  const week = computeWeekIn('America/Los_Angeles', '2027-01-13T12:00:00Z');

  expect(week.endsAt).toBe('2027-01-17T18:00:00.000Z');
});

test('the week after a timezone change closes in the new timezone', () => {
  const week = computeWeekIn('America/Los_Angeles', '2027-01-17T18:00:00Z');

  expect(week.endsAt).toBe('2027-01-25T03:00:00.000Z');
});

test('a week across a DST change has seven distinct dates', () => {
  setTimezone('Europe/Berlin');

  expect(listWeekDates('2026-10-19')).toEqual(
    [19, 20, 21, 22, 23, 24, 25].map((day) => `2026-10-${day}`),
  );
});

test('Sunday morning is the last position of the week', () => {
  const week = computeWeekIn('Europe/Berlin', '2027-01-17T09:00:00Z');

  expect(week.dates.indexOf(week.defaultDate)).toBe(6);
});

test('on Sunday evening the default date is Monday', () => {
  expect(computeWeekIn('Europe/Berlin', '2027-01-17T19:00:00Z')).toMatchObject({
    today: '2027-01-17',
    defaultDate: '2027-01-18',
    isSundayEvening: true,
  });
});

test('an open week that starts days ahead defaults to its Monday', () => {
  expect(computeWeekIn('Europe/Berlin', '2027-01-06T12:00:00Z').defaultDate).toBe('2027-01-11');
});

test('a traveller whose Monday precedes the close logs for Monday', () => {
  expect(computeWeekIn('Pacific/Auckland', '2027-01-17T17:00:00Z')).toMatchObject({
    startDate: '2027-01-11',
    defaultDate: '2027-01-18',
  });
});

test.each([
  ['midnight', '2027-01-13T12:00:00Z', '2027-01-13T23:00:00Z'],
  ['the close', '2027-01-17T12:00:00Z', '2027-01-17T18:00:00Z'],
])('the next rollover is %s', (_, now, expected) => {
  expect(computeNextRollover(computeWeekIn('Europe/Berlin', now)).getTime()).toBe(
    Date.parse(expected),
  );
});
