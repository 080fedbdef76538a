import * as z from 'zod';
import type { ApiClient, ApiError } from '../api/client';
import { Emitter } from '../emitter';
import { entitlementSchema, type Entitlement } from '../membership/entitlement';
import { Observable } from '../observable';
import { accountCalls } from './calls';
import { userSchema, type Delivery } from './schema';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const KEY = 'account.1';

/** One record, so that a token can never be paired with another user or another's membership. */
const loginSchema = z.object({
  token: z.string(),
  user: userSchema,
  entitlement: entitlementSchema,
  /** When the server gave the entitlement, by this device's clock. */
  checkedAt: z.number(),
});

export type Login = z.infer<typeof loginSchema>;

export interface AccountState {
  isLoaded: boolean;
  login?: Login;
  /** The server ended the last sign-in, and not the user. */
  wasSignedOut?: boolean;
  /** Kept here, so that closing the form on the way to the mail does not waste the code. */
  sentCode?: { address: string; delivery: Delivery; replacesAnother: boolean };
}

/** Who is signed in on this device, and what the server last said of their membership. */
export class Account extends Observable<AccountState> {
  protected state: AccountState = { isLoaded: false };
  private readonly calls;
  private readonly events = new Emitter<{ deleted: string }>();
  private triedToDelete?: string;
  private saving = Promise.resolve();

  constructor(
    private readonly api: ApiClient,
    private readonly storage: KeyValueStorage,
  ) {
    super();
    this.calls = accountCalls(api);
  }

  /** Reads the stored sign-in and follows the server's refusals. Returns a way to stop. */
  start(): () => void {
    void this.read().then((login) => this.show({ login }));
    return this.api.onUnauthorized((token) => {
      if (token === this.state.login?.token) void this.change({ wasSignedOut: true });
    });
  }

  readonly sendCode = async (address: string): Promise<ApiError | undefined> => {
    const result = await this.calls.sendCode(address);
    if ('error' in result) return result;
    const replacesAnother = this.state.sentCode?.address === address;
    this.publish({ ...this.state, sentCode: { address, delivery: result.data.delivery, replacesAnother } });
  };

  readonly changeAddress = (): void => this.publish({ ...this.state, sentCode: undefined });

  readonly signIn = async (email: string, code: string): Promise<ApiError | undefined> => {
    const result = await this.calls.signIn(email, code);
    if ('error' in result) return result;
    const { entitlement, ...user } = result.data.user;
    await this.change({ login: { token: result.data.token, user, entitlement, checkedAt: Date.now() } });
  };

  /** Works offline too, as the device forgets the token either way. */
  readonly signOut = async (): Promise<void> => {
    const token = this.state.login?.token;
    await this.change({});
    if (token) void this.calls.signOut(token);
  };

  readonly deleteAccount = async (): Promise<ApiError | undefined> => {
    const { login } = this.state;
    if (!login) return;
    const result = await this.calls.deleteAccount(login.token);
    // If the last try got through and only its answer was lost, the token has ended.
    const wasDone = 'error' in result && result.error === 'unauthorized' && this.triedToDelete === login.token;
    this.triedToDelete = login.token;
    if ('error' in result && !wasDone) return result;
    this.events.emit('deleted', login.user.id);
    await this.change({});
  };

  readonly onDeleted = (listener: (userId: string) => void): (() => void) => this.events.on('deleted', listener);

  readonly refresh = async (): Promise<void> => {
    const { login } = this.state;
    const result = login && (await this.calls.profile(login.token));
    // An answer that was overtaken by a purchase or a sign-out is out of date.
    if (result && 'data' in result && login === this.state.login) await this.setEntitlement(result.data.entitlement);
  };

  async setEntitlement(entitlement: Entitlement): Promise<void> {
    const { login } = this.state;
    if (login?.user.id !== entitlement.userId) return;
    await this.change({ login: { ...login, entitlement, checkedAt: Date.now() } });
  }

  /** A record that is damaged, or that the phone can no longer decrypt, leaves a guest. */
  private read(): Promise<Login | undefined> {
    return this.storage
      .getItem(KEY)
      .then((text) => loginSchema.parse(JSON.parse(text ?? '')))
      .catch(() => undefined);
  }

  private show(state: Omit<AccountState, 'isLoaded'>) {
    this.api.setToken(state.login?.token);
    this.publish({ isLoaded: true, ...state });
  }

  private change(state: Omit<AccountState, 'isLoaded'>): Promise<void> {
    const before = this.state.login;
    this.show(state);
    // If the write fails, the sign-in lasts until the app is closed.
    return (this.saving = this.saving.then(() => this.write(before, state.login)).catch(() => undefined));
  }

  private async write(before: Login | undefined, login: Login | undefined) {
    // Another browser tab may have signed in since, and its record stays.
    const stored = before && (await this.read());
    if (stored && stored.token !== before.token) return;
    await (login ? this.storage.setItem(KEY, JSON.stringify(login)) : this.storage.removeItem(KEY));
  }
}
