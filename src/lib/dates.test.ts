import { localDay } from './dates';

afterEach(() => jest.restoreAllMocks());

test.each([
  [-14 * 60, '2030-03-11'],
  [0, '2030-03-10'],
  [12 * 60, '2030-03-09'],
])('%i minutes behind UTC, the day is %s', (offset, day) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  expect(localDay(Date.parse('2030-03-10T11:59:59.999Z'))).toBe(day);
});
