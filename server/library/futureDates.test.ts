import { summaryOf } from '../../tests/support/devices';
import { HISTORY_ENTRY } from '../../tests/support/historyEntry';
import { everything, newAccount, phone, settle, twoPhones, YEAR } from '../../tests/support/syncRig';

const A = summaryOf('a');
const AHEAD_MS = 40 * 86_400_000;

const play = (device, id, agoMs = 0) =>
  device.do((library) => {
    library.saveHistoryEntry(id, A, { ...HISTORY_ENTRY, startedAt: new Date(library.now() - agoMs).toJSON() }, true);
    return Date.now() - agoMs;
  });
const times = ({ library }) => library.history().map(({ startedAt }) => Date.parse(startedAt));

/** 0.2.0's server stored whatever date it was sent. */
async function misdate(account, id) {
  const value = { ...HISTORY_ENTRY, scoreId: 'a', startedAt: new Date(Date.now() + AHEAD_MS).toJSON() };
  await account.setValue('session', id, value);
}

test("a guest's dates from a clock that is ahead are moved back by its error", async () => {
  const guest = await phone(await newAccount(), { isGuest: true, clockErrorMs: AHEAD_MS });
  const played = [play(guest, 'first', 900_000), play(guest, 'second', 5000)];
  guest.do((library) => library.addRecent(A));
  guest.library.correctDates(Date.now());
  expect(times(guest)).toEqual(played.reverse());
  expect(Date.parse(guest.library.get('recent', 'a').playedAt)).toBe(Date.now());
});

test("once a guest's clock has been put right, they become the present", async () => {
  const guest = await phone(await newAccount(), { isGuest: true, clockErrorMs: AHEAD_MS });
  play(guest, 'ahead');
  guest.device.clockErrorMs = 0;
  const right = play(guest, 'right', 900_000);
  guest.library.correctDates(Date.now());
  expect(times(guest)).toEqual([Date.now(), right]);
});

test('a future date that 0.2.0 stored becomes the time of its change, and revives no removed record', async () => {
  const [writer, one, account] = await twoPhones();
  const [playedAt] = [play(writer, 'kept'), play(writer, 'removed')];
  await writer.sync();
  for (const id of ['kept', 'removed']) await misdate(account, id);
  const other = await phone(account);
  await settle(one, other);
  other.do((library) => library.remove('session', 'removed'));

  one.do((library) => library.correctDates(Date.now()));
  await settle(other, one);
  expect([times(one), times(other)]).toEqual([[playedAt], [playedAt]]);
});

test('a server whose clock has gone back changes no date that it had accepted', async () => {
  const [one] = await twoPhones();
  play(one, 'right');
  await one.sync();
  const before = everything(one);
  one.library.correctDates(Date.now() - YEAR);
  expect([everything(one), one.library.waiting()]).toEqual([before, 0]);
});
