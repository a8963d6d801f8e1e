import { formatCountdown } from './countdown';

const ENDS_AT = new Date('2027-01-17T19:00:00Z');

test.each([
  ['2027-01-15T08:30:00Z', '2d 10h'],
  ['2027-01-16T19:00:00Z', '1d 0h'],
  ['2027-01-17T15:55:00Z', '3h 5m'],
  ['2027-01-17T18:59:59Z', '1m'],
  ['2027-01-17T19:00:30Z', '1m'],
])('at %s the countdown is %s', (now, expected) => {
  expect(formatCountdown(ENDS_AT, new Date(now))).toBe(expected);
});
