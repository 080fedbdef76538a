import { CODE_MINUTES, LONG_CODE_MINUTES } from '../../constants/account';
import { isTemporary, type ApiClient, type ApiError } from '../api/client';
import type { Entitlement } from '../membership/entitlement';
import { Observable } from '../observable';
import { Retry } from '../retry';
import { accountCalls } from './calls';
import { checked, codeSent, deleted, erased, signedIn, signedOut, tokenEnded } from './changes';
import { SavedAccount, type KeyValueStorage, type Saved } from './savedAccount';

export interface AccountState extends Pick<Saved, 'login' | 'endedBy' | 'sentCode'> {
  isLoaded: boolean;
  /** Another tab or device deleted the account, and the user has yet to be told. */
  wasDeletedElsewhere?: boolean;
}

/** Erases what the device holds of a user. If its promise rejects, it is called again later. */
type Eraser = (userId: string) => unknown;

const isLive = ({ sentAt, isLong }: NonNullable<Saved['sentCode']>) =>
  Date.now() - sentAt < (isLong ? LONG_CODE_MINUTES : CODE_MINUTES) * 60_000;

/** Who is signed in on this device, and what the server last said of their membership. */
export class Account extends Observable<AccountState> {
  protected state: AccountState = { isLoaded: false };
  private readonly calls;
  private readonly saved;
  private readonly erasers = new Set<Eraser>();
  private readonly retry = new Retry(() => void this.finishPending());
  /** Each tab holds a copy of the user's data, and erases it even if another tab has finished first. */
  private readonly toEraseInThisTab = new Set<string>();
  private isDeleting = false;

  constructor(
    private readonly api: ApiClient,
    private readonly storage: KeyValueStorage,
  ) {
    super();
    this.calls = accountCalls(api);
    this.saved = new SavedAccount(storage);
    this.saved.subscribe(() => this.show());
  }

  /** Reads the stored sign-in, and follows other tabs and the server's refusals. Returns a way to stop. */
  start(): () => void {
    void this.saved.sync().then(() => {
      const { sentCode } = this.saved.getState();
      this.show({ isLoaded: true, sentCode: sentCode && isLive(sentCode) ? sentCode : undefined });
    });
    const stops = [
      this.storage.watch?.(this.saved.sync),
      this.api.onUnauthorized((token, code) => void this.refused(token, code)),
      () => this.retry.reset(),
    ];
    return () => stops.forEach((stop) => stop?.());
  }

  readonly sendCode = async (address: string): Promise<ApiError | undefined> => {
    const earlier = this.state.sentCode;
    const asked = { address, sentAt: Date.now(), replacesAnother: earlier?.address === address };
    // Saved first, as the mail goes out even if the app is closed before the answer.
    void this.saved.change(codeSent({ ...asked, delivery: 'email' }));
    const result = await this.calls.sendCode(address);
    await this.setSentCode('data' in result ? { ...asked, ...result.data } : earlier);
    if ('error' in result) return result;
  };

  readonly changeAddress = (): void => void this.setSentCode(undefined);

  readonly signIn = async (email: string, code: string): Promise<ApiError | undefined> => {
    const knownIds = this.saved.getState().knownUsers.map(({ id }) => id);
    const result = await this.calls.signIn(email, code, knownIds);
    if ('error' in result) return result;
    const { token, deletedUserIds } = result.data;
    const { entitlement, ...user } = result.data.user;
    for (const id of deletedUserIds) void this.saved.change(deleted(id));
    const former = this.saved.getState().knownUsers.find((known) => known.email === user.email && known.id !== user.id);
    await this.saved.change(signedIn({ token, user, formerUserId: former?.id, ...this.dated(entitlement) }));
  };

  /** Works offline too. The token is then ended on the server when that can be reached. */
  readonly signOut = async (): Promise<void> => {
    if (this.state.login) await this.saved.change(signedOut(this.state.login));
  };

  readonly signOutEverywhere = async (): Promise<ApiError | undefined> => {
    const { login } = this.state;
    if (!login) return;
    const result = await this.calls.signOutEverywhere(login.token);
    if ('error' in result) return result;
    await this.saved.change((saved) => ({ ...tokenEnded(login.token)(saved), endedBy: undefined }));
  };

  readonly deleteAccount = async (): Promise<ApiError | undefined> => {
    const { login } = this.state;
    if (!login) return;
    this.isDeleting = true;
    const result = await this.calls.deleteAccount(login.token);
    // The second is the answer when an earlier try got through and only its answer was lost.
    const isDone = 'data' in result || result.detail?.code === 'account_deleted';
    if (isDone) await this.saved.change(deleted(login.user.id));
    this.isDeleting = false;
    if (!isDone) return result;
  };

  readonly onDeleted = (eraser: Eraser): (() => void) => {
    this.erasers.add(eraser);
    return () => void this.erasers.delete(eraser);
  };

  readonly dismissDeletion = (): void => this.publish({ ...this.state, wasDeletedElsewhere: false });

  /** Erases deleted accounts and ends signed-out tokens. Call it only once every eraser has been added. */
  readonly finishPending = async (): Promise<void> => {
    await this.saved.sync();
    const { tokensToEnd, usersToErase } = this.saved.getState();
    const done = await Promise.all([
      ...[...new Set([...usersToErase, ...this.toEraseInThisTab])].map((id) => this.erase(id)),
      ...tokensToEnd.map(({ token }) => this.endToken(token)),
    ]);
    const isFinished = !done.includes(false) && this.saved.isWritten && this.saved.getState().usersToErase.length === 0;
    if (isFinished) this.retry.reset();
    else this.retry.later();
  };

  /** Asks for the membership. A guest has none, and asks only so that the answer sets the clock. */
  readonly refresh = async (): Promise<void> => {
    const { login } = this.state;
    if (!login) return void (await this.calls.health());
    const result = await this.calls.profile(login.token);
    // An answer that was overtaken by a purchase or a sign-out is out of date.
    if ('data' in result && login === this.state.login) await this.setEntitlement(result.data.entitlement);
  };

  async setEntitlement(entitlement: Entitlement): Promise<void> {
    const { login } = this.state;
    if (login?.user.id === entitlement.userId) await this.saved.change(checked(login.token, this.dated(entitlement)));
  }

  private dated(entitlement: Entitlement) {
    return { entitlement, checkedAt: this.api.clock.now(), clockOffset: this.api.clock.offset };
  }

  private setSentCode(sentCode: Saved['sentCode']): Promise<void> {
    this.publish({ ...this.state, sentCode });
    return this.saved.change(codeSent(sentCode));
  }

  /** Only the server's word that the account was deleted erases anything. A restored server may not know a token. */
  private async refused(token: string, code: string | undefined): Promise<void> {
    const { login, tokensToEnd } = this.saved.getState();
    const userId = login?.token === token ? login.user.id : tokensToEnd.find((entry) => entry.token === token)?.userId;
    if (userId) await this.saved.change(code === 'account_deleted' ? deleted(userId) : tokenEnded(token, 'refusal'));
  }

  private async endToken(token: string): Promise<boolean> {
    const result = await this.calls.signOut(token);
    if ('error' in result && isTemporary(result.error)) return false;
    await this.saved.change(tokenEnded(token));
    return true;
  }

  private async erase(userId: string): Promise<boolean> {
    const outcomes = await Promise.allSettled([...this.erasers].map(async (eraser) => eraser(userId)));
    if (outcomes.some(({ status }) => status === 'rejected')) return false;
    this.toEraseInThisTab.delete(userId);
    await this.saved.change(erased(userId));
    return true;
  }

  private show(changes: Partial<AccountState> = {}): void {
    const { login, endedBy } = this.saved.getState();
    const before = this.state.login;
    const state = { ...this.state, ...changes, login, endedBy };
    if (login) {
      this.api.clock.restore({ checkedAt: login.checkedAt, offset: login.clockOffset });
      Object.assign(state, { sentCode: undefined, wasDeletedElsewhere: false });
    } else if (before && endedBy === 'deletion') {
      this.toEraseInThisTab.add(before.user.id);
      state.wasDeletedElsewhere = !this.isDeleting;
    }
    this.api.setToken(login?.token);
    this.publish(state);
  }
}
