import * as z from 'zod';
import { CLAIM_WAIT_MS, FREE_SESSIONS_PER_DAY } from '../../constants/membership';
import type { Account } from '../account/account';
import type { KeyValueStorage } from '../account/savedAccount';
import type { ApiClient, ApiResult } from '../api/client';
import { localDay } from '../dates';
import { Observable } from '../observable';
import { membershipCalls } from './calls';

const KEY = 'playAlong.1';

/** `unsentFor` names the user whose server has yet to hear of the session. */
const sessionsSchema = z.array(z.object({ id: z.string(), day: z.string(), unsentFor: z.string().optional() }));

interface AllowanceState {
  sessions: z.infer<typeof sessionsSchema>;
  /** What the server last said, while it can be reached. */
  server?: { userId: string; day: string; remaining: number };
}

const today = () => localDay(Date.now());

/** The day's free play-along sessions. The device counts them, and so does the server when someone is signed in. */
export class Allowance extends Observable<AllowanceState> {
  protected state: AllowanceState = { sessions: [] };
  private readonly calls;

  constructor(
    api: ApiClient,
    private readonly account: Account,
    private readonly storage: KeyValueStorage,
  ) {
    super();
    this.calls = membershipCalls(api);
  }

  /** A session counts once, even when it runs past midnight. */
  has(id: string): boolean {
    return this.state.sessions.some((session) => session.id === id);
  }

  remaining(): number {
    const { server } = this.state;
    const applies = server?.day === today() && server.userId === this.account.getState().login?.user.id;
    return Math.min(this.leftOnDevice(), applies ? server.remaining : Infinity);
  }

  /** Reads the device's count, sends the sessions played offline, and asks for the server's count. */
  async refresh(): Promise<void> {
    await this.load();
    const { login } = this.account.getState();
    if (!login) return;
    for (const { id } of this.todays().filter(({ unsentFor }) => unsentFor === login.user.id)) {
      if ('data' in (await this.calls.claimSession(login.token, id))) await this.count(id);
    }
    this.hear(login.user.id, await this.calls.sessionsLeft(login.token));
  }

  /** Uses a session, and resolves to whether there was one. */
  async claim(id: string): Promise<boolean> {
    await this.load();
    if (this.has(id)) return true;
    if (this.leftOnDevice() === 0) return false;
    const { login } = this.account.getState();
    const result = login && (await this.claimOnServer(login.token, id));
    if (result) this.hear(login.user.id, result);
    if (result && 'error' in result && result.error === 'forbidden') return false;
    await this.count(id, result && 'error' in result ? login.user.id : undefined);
    return true;
  }

  private claimOnServer(token: string, id: string) {
    const impatience = new AbortController();
    const timer = setTimeout(() => impatience.abort(), CLAIM_WAIT_MS);
    return this.calls.claimSession(token, id, impatience.signal).finally(() => clearTimeout(timer));
  }

  private hear(userId: string, result: ApiResult<{ remaining: number | null }>): void {
    const remaining = 'data' in result ? result.data.remaining : result.error === 'forbidden' ? 0 : null;
    this.publish({ ...this.state, server: remaining === null ? undefined : { userId, day: today(), remaining } });
  }

  private todays() {
    const day = today();
    return this.state.sessions.filter((session) => session.day === day);
  }

  private leftOnDevice(): number {
    return Math.max(0, FREE_SESSIONS_PER_DAY - this.todays().length);
  }

  /** Read anew each time, as another browser tab may have played. */
  private async load(): Promise<void> {
    const stored = await this.storage
      .getItem(KEY)
      .then((text) => sessionsSchema.parse(JSON.parse(text ?? '')))
      .catch(() => []);
    const sessions = [...this.state.sessions, ...stored.filter(({ id }) => !this.has(id))];
    this.publish({ ...this.state, sessions });
  }

  private async count(id: string, unsentFor?: string): Promise<void> {
    const others = this.state.sessions.filter((session) => session.id !== id);
    this.publish({ ...this.state, sessions: [...others, { id, day: today(), unsentFor }] });
    // A full disk must not stop the music. The count then lasts until the app is closed.
    await this.storage.setItem(KEY, JSON.stringify(this.todays())).catch(() => undefined);
  }
}
