import { CLAIM_WAIT_MS, DAY_MS, FREE_SESSIONS_PER_DAY, KEPT_SESSIONS } from '../../constants/membership';
import type { Account } from '../account/account';
import type { KeyValueStorage } from '../account/savedAccount';
import type { ApiClient, ApiResult } from '../api/client';
import { clamp } from '../numbers';
import { Observable } from '../observable';
import { membershipCalls, type SessionCount } from './calls';
import { dayAt, GUEST, sessionsSchema, uniqueSessions, type Session } from './sessions';

const KEY = 'playAlong.1';

interface AllowanceState {
  sessions: Session[];
  /** The server's last answer, while it can be reached. */
  server?: { userId: string; day: string; remaining: number; scoreIds: string[] };
}

const isRefusal = (result: ApiResult<unknown>) => 'error' in result && result.error === 'forbidden';

/** The day's free play-along sessions. The device counts them, and so does the server when someone is signed in. */
export class Allowance extends Observable<AllowanceState> {
  protected state: AllowanceState = { sessions: [] };
  private readonly calls;

  constructor(
    private readonly api: ApiClient,
    private readonly account: Account,
    private readonly storage: KeyValueStorage,
  ) {
    super();
    this.calls = membershipCalls(api);
  }

  /** Tells the views at each midnight, and when the server gives its time. Returns a way to stop. */
  start(): () => void {
    let timer: ReturnType<typeof setTimeout>;
    const tell = () => this.publish({ ...this.state });
    const waitForMidnight = () => {
      clearTimeout(timer);
      // A timer of over 24 days would fire at once.
      timer = setTimeout(tell, Math.min(DAY_MS, this.today().endsAt - this.now()));
    };
    const stops = [this.subscribe(waitForMidnight), this.api.clock.onSet(tell)];
    waitForMidnight();
    return () => {
      for (const stop of stops) stop();
      clearTimeout(timer);
    };
  }

  /** Whether the piece has today's session on this device. */
  has(scoreId: string): boolean {
    return this.todays().some((session) => session.scoreId === scoreId);
  }

  /** Undefined for a piece that has today's session, here or on another device. */
  remainingFor(scoreId: string): number | undefined {
    const server = this.serverCount();
    if (this.has(scoreId) || server?.scoreIds.includes(scoreId)) return undefined;
    return Math.min(this.leftOnDevice(), server?.remaining ?? Infinity);
  }

  /** Reads the device's count, sends the sessions played offline or as a guest, and asks for the server's count. */
  async refresh(): Promise<void> {
    await this.load();
    const { login } = this.account.getState();
    if (!login) return;
    for (const session of this.todays()) {
      if (session.unsentFor !== login.user.id && session.unsentFor !== GUEST) continue;
      const result = await this.calls.claimSession(login.token, session.scoreId);
      if ('data' in result || isRefusal(result)) await this.save({ ...session, unsentFor: undefined });
    }
    this.setServerCount(login.user.id, await this.calls.sessionsLeft(login.token));
  }

  /** Gives the piece today's session, and resolves to whether there was one. */
  async claim(scoreId: string): Promise<boolean> {
    await this.load();
    if (this.has(scoreId)) return true;
    if (this.leftOnDevice() === 0 && this.remainingFor(scoreId) === 0) return false;
    const { login } = this.account.getState();
    let unsentFor: string | undefined = GUEST;
    if (login) {
      const result = await this.claimOnServer(login.token, scoreId);
      this.setServerCount(login.user.id, result);
      if (isRefusal(result)) return false;
      unsentFor = 'error' in result ? login.user.id : undefined;
    }
    await this.save({ ...this.today(), scoreId, unsentFor });
    return true;
  }

  private claimOnServer(token: string, scoreId: string) {
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), CLAIM_WAIT_MS);
    return this.calls.claimSession(token, scoreId, timeout.signal).finally(() => clearTimeout(timer));
  }

  private setServerCount(userId: string, result: ApiResult<SessionCount>): void {
    const refused = isRefusal(result) ? { remaining: 0, scoreIds: this.serverCount()?.scoreIds } : undefined;
    const { remaining = null, scoreIds = [] } = ('data' in result ? result.data : refused) ?? {};
    const server = remaining === null ? undefined : { userId, day: this.today().day, remaining, scoreIds };
    this.publish({ ...this.state, server });
  }

  private serverCount() {
    const { server } = this.state;
    const applies = server?.day === this.today().day && server.userId === this.account.getState().login?.user.id;
    return applies ? server : undefined;
  }

  /** Midnight is the one that the user's own clock shows, unless that is more than a day off the server's. */
  private now(): number {
    const serverTime = this.api.clock.now();
    return clamp(Date.now(), serverTime - DAY_MS, serverTime + DAY_MS);
  }

  private today() {
    return dayAt(this.now(), this.state.sessions, this.api.clock.isConfirmed);
  }

  private todays() {
    const { day } = this.today();
    return this.state.sessions.filter((session) => session.day === day);
  }

  private leftOnDevice(): number {
    return Math.max(0, FREE_SESSIONS_PER_DAY - this.todays().length);
  }

  /** Read again each time, as another browser tab may have played. */
  private async load(): Promise<void> {
    const stored = await this.storage
      .getItem(KEY)
      .then((text) => sessionsSchema.parse(JSON.parse(text ?? '')))
      .catch(() => []);
    this.publish({ ...this.state, sessions: uniqueSessions([...this.state.sessions, ...stored]) });
  }

  private async save(session: Session): Promise<void> {
    const sessions = uniqueSessions([...this.state.sessions, session]).slice(-KEPT_SESSIONS);
    this.publish({ ...this.state, sessions });
    await this.storage.setItem(KEY, JSON.stringify(sessions));
  }
}
