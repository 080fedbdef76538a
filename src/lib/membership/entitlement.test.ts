import { DAY_MS } from '../../constants/membership';
import { describeMembership } from './describe';
import { bestEntitlement, holdsOnDevice, isActive } from './entitlement';

const NOW = Date.parse('2030-03-10T12:00:00Z');
const day = (days) => NOW + days * DAY_MS;
const held = (plan, status, endsIn?, renews = false) => ({
  userId: 'ann',
  plan,
  status,
  expiresAt: endsIn === undefined ? undefined : new Date(day(endsIn)).toISOString(),
  renews,
});

test.each([
  [held('monthly', 'active', 1), true],
  [held('monthly', 'grace', 1), true],
  [held('monthly', 'active', 0), false],
  [held('monthly', 'grace', -1), false],
  [held('monthly', 'expired', 20), false],
  [held('yearly', 'active'), false],
  [held('lifetime', 'active'), true],
  [held('lifetime', 'expired'), false],
  [held('none', 'expired'), false],
])('%j is active: %s', (entitlement, expected) => {
  expect(isActive(entitlement, NOW)).toBe(expected);
});

test('the best entitlement is the active one that lasts longest, or else the last to end', () => {
  const best = (...all) => bestEntitlement('ann', all, NOW);
  const [month, year] = [held('monthly', 'active', 20), held('yearly', 'active', 300)];
  expect(best(month, year, held('lifetime', 'expired'))).toBe(year);
  expect(best(year, held('lifetime', 'active')).plan).toBe('lifetime');
  expect(best(held('yearly', 'expired', -9), held('monthly', 'active', -1, true))).toEqual(
    held('monthly', 'expired', -1),
  );
  expect(best()).toEqual(held('none', 'expired'));
});

test.each([
  ['lifetime just under seven days on', held('lifetime', 'active'), 6.99, true],
  ['lifetime seven days on', held('lifetime', 'active'), 7, false],
  ['a subscription past a renewal that the device has not heard of', held('monthly', 'active', 2, true), 5, true],
  ['a cancelled subscription past its end', held('monthly', 'active', 2), 5, false],
  ['grace past its end', held('monthly', 'grace', 2, true), 5, false],
  ['an expired one', held('monthly', 'expired', 2), 0, false],
  ['a clock put back by an hour', held('lifetime', 'active'), -1 / 24, true],
  ['a clock put back by a month', held('lifetime', 'active'), -30, false],
])('on the device, %s', (_name, entitlement, daysOn, expected) => {
  expect(holdsOnDevice(entitlement, NOW, day(daysOn))).toBe(expected);
});

test.each([
  [held('monthly', 'active', 5, true), true, 'Monthly', /^Renews on .*March.*2030$/],
  [held('yearly', 'active', 5), true, 'Yearly', /^Ends on /],
  [held('monthly', 'grace', 5, true), true, 'Monthly', /could not take your payment/],
  [held('lifetime', 'active'), true, 'Lifetime', /Never expires/],
  [held('lifetime', 'active'), false, 'Free', /Go online/],
  [held('monthly', 'expired', -5), false, 'Free', /has ended/],
  [undefined, false, 'Free', /3 play-along sessions a day/],
])('%j is described', (entitlement, isVip, name, detail) => {
  expect(describeMembership(entitlement, isVip)).toEqual({ name, detail: expect.stringMatching(detail) });
});
