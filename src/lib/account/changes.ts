/** How each event changes the saved sign-in. Each names its token or user, as another tab may have moved on. */
import { MAX_KNOWN_USERS } from '../../constants/account';
import type { Change, Login, Saved } from './savedAccount';

const withUser = (known: Saved['knownUsers'], user: Login['user']) =>
  [user, ...known.filter(({ email }) => email !== user.email)].slice(0, MAX_KNOWN_USERS);

export const signedIn =
  (login: Login): Change =>
  (saved) => ({
    ...saved,
    login,
    knownUsers: withUser(saved.knownUsers, login.user),
    endedBy: undefined,
    sentCode: undefined,
  });

export const checked =
  (token: string, answer: Pick<Login, 'entitlement' | 'checkedAt' | 'clockOffset'>): Change =>
  (saved) =>
    saved.login?.token === token ? { ...saved, login: { ...saved.login, ...answer } } : saved;

/** The server no longer takes the token. The user's data stays. */
export const tokenEnded =
  (token: string, endedBy?: Saved['endedBy']): Change =>
  (saved) => ({
    ...saved,
    tokensToEnd: saved.tokensToEnd.filter((entry) => entry.token !== token),
    ...(saved.login?.token === token && {
      login: undefined,
      endedBy,
      knownUsers: withUser(saved.knownUsers, saved.login.user),
    }),
  });

export const signedOut =
  ({ token, user }: Login): Change =>
  (saved) => {
    const ended = tokenEnded(token)(saved);
    return { ...ended, tokensToEnd: [...ended.tokensToEnd, { token, userId: user.id }] };
  };

export const deleted =
  (userId: string): Change =>
  (saved) => ({
    ...saved,
    knownUsers: saved.knownUsers.filter(({ id }) => id !== userId),
    tokensToEnd: saved.tokensToEnd.filter((entry) => entry.userId !== userId),
    usersToErase: [...new Set([...saved.usersToErase, userId])],
    ...(saved.login?.user.id === userId && { login: undefined, endedBy: 'deletion' }),
  });

export const erased =
  (userId: string): Change =>
  (saved) => ({ ...saved, usersToErase: saved.usersToErase.filter((id) => id !== userId) });

export const codeSent =
  (sentCode: Saved['sentCode']): Change =>
  (saved) => ({ ...saved, sentCode });
