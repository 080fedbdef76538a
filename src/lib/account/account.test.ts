import { Account } from './account';

let stored, unauthorized, answers, currentToken;

const storage = {
  getItem: async () => stored,
  setItem: async (_key, value) => void (stored = value),
  removeItem: async () => void (stored = null),
};
const api = {
  request: async ({ path, body }) => answers[path]?.(body) ?? { error: 'unreachable' },
  setToken: (token) => (currentToken = token),
  onUnauthorized: (listener) => (unauthorized = listener),
};
const entitlement = (userId, plan = 'none') => ({
  userId,
  plan,
  status: plan === 'none' ? 'expired' : 'active',
  renews: false,
});

async function launch() {
  const account = new Account(api, storage);
  account.start();
  await new Promise((resolve) => account.subscribe(resolve));
  return account;
}

beforeEach(() => {
  stored = null;
  answers = {
    '/auth/signin': ({ email }) => ({
      data: { token: `${email}'s`, user: { id: email, email, entitlement: entitlement(email) } },
    }),
  };
});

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
  expect(stored).toBeNull();
});

test('a deletion whose answer was lost is finished by the next try', async () => {
  const [account, deleted] = [await launch(), jest.fn()];
  account.onDeleted(deleted);
  await account.signIn('ann', '1');
  expect([await account.deleteAccount(), deleted.mock.calls]).toEqual([{ error: 'unreachable' }, []]);
  answers['/me'] = () => ({ error: 'unauthorized' });
  expect([await account.deleteAccount(), deleted.mock.calls, stored]).toEqual([undefined, [['ann']], null]);
});

test('a damaged record leaves a guest', async () => {
  stored = '{"token":"half';
  expect((await launch()).getState()).toEqual({ isLoaded: true });
});
