import { DAY_MS } from '../../constants/membership';
import { ServerClock } from '../api/serverClock';
import { Account } from './account';

let stored, room, answers, requests, currentToken, listeners, watchers, stops;

const size = (items) => Object.values(items).join('').length;
const storage = {
  getItem: async (key) => stored[key] ?? null,
  async setItem(key, value) {
    if (size({ ...stored, [key]: value }) > room) throw new Error('The disk is full');
    stored[key] = value;
  },
  removeItem: async (key) => void Reflect.deleteProperty(stored, key),
  watch: (watcher) => void watchers.push(watcher),
};
const unauthorized = (token, code) => listeners.forEach((listener) => listener(token, code));
const refusal = (code) => ({ error: 'unauthorized', detail: { code } });
const newApi = () => ({
  clock: new ServerClock(),
  async request({ path, body, token }) {
    requests.push(`${path} ${token}`);
    const result = (await answers[path]?.(body)) ?? { error: 'unreachable' };
    if (result.error === 'unauthorized') unauthorized(token, result.detail.code);
    return result;
  },
  setToken: (token) => (currentToken = token),
  onUnauthorized: (listener) => void listeners.push(listener),
});
const entitlement = (userId, plan = 'none') => ({
  userId,
  plan,
  status: plan === 'none' ? 'expired' : 'active',
  renews: false,
});

const signInAnswer = (email, id = email, deletedUserIds = []) => ({
  data: { token: `${id}'s`, user: { id, email, entitlement: entitlement(id) }, deletedUserIds },
});
const tellOtherTabs = () => Promise.all(watchers.map((watcher) => watcher()));

async function launch(api = newApi()) {
  const account = new Account(api, storage);
  stops.push(account.start());
  await new Promise((resolve) => account.subscribe(() => account.getState().isLoaded && resolve()));
  return account;
}

async function launchAsAnn() {
  const [account, erase] = [await launch(), jest.fn()];
  account.onDeleted(erase);
  await account.signIn('ann', '1');
  return { account, erase };
}

beforeEach(() => {
  jest.useFakeTimers();
  [stored, room, requests, listeners, watchers, stops] = [{}, Infinity, [], [], [], []];
  answers = { '/auth/signin': ({ email }) => signInAnswer(email) };
});
afterEach(() => stops.forEach((stop) => stop()));

test("a late refusal of the last user's token, or their late purchase, does not touch the next user", async () => {
  const account = await launch();
  await account.signIn('ann', '1');
  await account.signOut();
  await account.signIn('bob', '1');
  unauthorized("ann's");
  await account.setEntitlement(entitlement('ann', 'lifetime'));
  expect(account.getState().login).toMatchObject({ token: currentToken, entitlement: entitlement('bob') });
  unauthorized("bob's");
  expect([account.getState().login, currentToken]).toEqual([undefined, undefined]);
});

test('a slow check from before a purchase does not undo it', async () => {
  const account = await launch();
  await account.signIn('ann', '1');
  const slow = Promise.withResolvers();
  answers['/me'] = () => slow.promise;
  const check = account.refresh();
  await account.setEntitlement(entitlement('ann', 'lifetime'));
  slow.resolve({ data: { entitlement: entitlement('ann') } });
  await check;
  expect((await launch()).getState().login.entitlement.plan).toBe('lifetime');
});

test("signing out offline forgets the token, and leaves another tab's newer sign-in", async () => {
  const [first, second] = [await launch(), await launch()];
  await first.signIn('ann', '1');
  await second.signIn('bob', '1');
  await first.signOut();
  expect((await launch()).getState().login.user.id).toBe('bob');
  await second.signOut();
  expect(stored['account.1']).toBeUndefined();
});

test('a tab that has not heard of a sign-out does not write the token back', async () => {
  const { account } = await launchAsAnn();
  const other = await launch();
  await account.signOut();
  await other.setEntitlement(entitlement('ann', 'lifetime'));
  expect([other.getState().login, stored['account.1']]).toEqual([undefined, undefined]);
});

test('a token signed out offline is ended once the server answers, after a restart too', async () => {
  await (await launchAsAnn()).account.signOut();
  await (await launch()).finishPending();
  answers['/auth/signout'] = () => ({ data: undefined });
  await jest.advanceTimersByTimeAsync(DAY_MS);
  expect(requests.slice(1)).toEqual(["/auth/signout ann's", "/auth/signout ann's"]);
  expect(JSON.stringify(stored)).not.toContain("ann's");
});

test('signing out on a full disk removes the login, and still saves the token to end', async () => {
  const { account } = await launchAsAnn();
  room = size(stored);
  await account.signOut();
  const restarted = await launch();
  await restarted.finishPending();
  expect([restarted.getState().login, requests.at(-1)]).toEqual([undefined, "/auth/signout ann's"]);
});

test('a sign-in that cannot be saved holds, and is saved once there is room', async () => {
  room = 0;
  const { account } = await launchAsAnn();
  await account.finishPending();
  expect(account.getState().login.user.id).toBe('ann');
  room = Infinity;
  await jest.advanceTimersByTimeAsync(60_000);
  expect((await launch()).getState().login.user.id).toBe('ann');
});

test('a deletion whose answer was lost is finished by the next try', async () => {
  const { account, erase } = await launchAsAnn();
  expect(await account.deleteAccount()).toEqual({ error: 'unreachable' });
  await account.finishPending();
  expect(erase.mock.calls).toEqual([]);
  answers['/me'] = () => refusal('account_deleted');
  expect(await account.deleteAccount()).toBeUndefined();
  await account.finishPending();
  expect([erase.mock.calls, account.getState().wasDeletedElsewhere]).toEqual([[['ann']], false]);
  expect(JSON.stringify(stored)).not.toContain('ann');
});

test('a token that is expired, ended or unknown erases nothing', async () => {
  const { account, erase } = await launchAsAnn();
  answers['/me'] = () => refusal('unauthorized');
  expect(await account.deleteAccount()).toMatchObject({ error: 'unauthorized' });
  await account.finishPending();
  expect([erase.mock.calls, account.getState().endedBy]).toEqual([[], 'refusal']);
});

test('every tab erases a deleted account, even one that hears of it after the first has finished', async () => {
  const { account } = await launchAsAnn();
  const [other, erase] = [await launch(), jest.fn()];
  other.onDeleted(erase);
  answers['/me'] = () => ({ data: undefined });
  await account.deleteAccount();
  await account.finishPending();
  await tellOtherTabs();
  await other.finishPending();
  expect([erase.mock.calls, other.getState().wasDeletedElsewhere]).toEqual([[['ann']], true]);
});

test('erasing that fails is done again after a restart', async () => {
  const { account, erase } = await launchAsAnn();
  erase.mockRejectedValueOnce(new Error('The disk is full'));
  unauthorized("ann's", 'account_deleted');
  await account.finishPending();
  const restarted = await launch();
  restarted.onDeleted(erase);
  await restarted.finishPending();
  await restarted.finishPending();
  expect(erase.mock.calls).toEqual([['ann'], ['ann']]);
});

test.each([
  ['lost in a restore is handed on', [], 'ann', []],
  ['deleted meanwhile is erased', ['ann'], undefined, [['ann']]],
])('when an address signs in with a new id, its account that was %s', async (_, deletedIds, former, erasures) => {
  const { account, erase } = await launchAsAnn();
  unauthorized("ann's", 'unauthorized');
  answers['/auth/signin'] = ({ email, knownUserIds }) =>
    signInAnswer(
      email,
      'new',
      knownUserIds.filter((id) => deletedIds.includes(id)),
    );
  await account.signIn('ann', '1');
  await account.finishPending();
  expect([account.getState().login.formerUserId, erase.mock.calls]).toEqual([former, erasures]);
});

test('a code can be entered after a restart, even one before the answer, until it expires', async () => {
  const account = await launch();
  await account.sendCode('ann');
  expect((await launch()).getState().sentCode).toBeUndefined();
  answers['/auth/code'] = () => new Promise(() => undefined);
  void account.sendCode('ann');
  await jest.advanceTimersByTimeAsync(9 * 60_000);
  expect((await launch()).getState().sentCode.address).toBe('ann');
  jest.advanceTimersByTime(60_000);
  expect((await launch()).getState().sentCode).toBeUndefined();
});

test.each([40, -40])("a device whose clock is %i days off starts offline with the server's time", async (days) => {
  const [first, second] = [newApi(), newApi()];
  const serverTime = Date.now() - days * DAY_MS;
  first.clock.set(serverTime);
  await (await launch(first)).signIn('ann', '1');
  jest.advanceTimersByTime(DAY_MS);
  await launch(second);
  expect(second.clock.now()).toBe(serverTime + DAY_MS);
});

test('a damaged record leaves a guest', async () => {
  stored = { 'account.1': '{"token":"half', 'accountDevice.1': '[' };
  expect((await launch()).getState()).toEqual({ isLoaded: true });
});
