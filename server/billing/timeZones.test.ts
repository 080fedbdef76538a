import { dayIn, isTimeZone } from './timeZones';

test.each([
  ['Pacific/Kiritimati', '2030-03-11'],
  ['UTC', '2030-03-10'],
  ['Etc/GMT+12', '2030-03-09'],
])('in %s the day is %s', (zone, day) => expect(dayIn(zone, Date.parse('2030-03-10T11:59:59.999Z'))).toBe(day));

test('an empty or made-up name is no time zone', () => {
  expect(['Europe/Vienna', '', 'Europe/Atlantis'].map(isTimeZone)).toEqual([true, false, false]);
});
