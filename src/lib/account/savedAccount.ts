import * as z from 'zod';
import { entitlementSchema } from '../membership/entitlement';
import { Observable } from '../observable';
import { deliverySchema, userSchema } from './schema';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Calls the listener when another browser tab has written. Returns a way to stop. */
  watch?(listener: () => void): () => void;
}

const LOGIN_KEY = 'account.1';
const DEVICE_KEY = 'accountDevice.1';

/** One record, so that a token can never be paired with another user or another's membership. */
const loginSchema = z.object({
  token: z.string(),
  user: userSchema,
  entitlement: entitlementSchema,
  /** When the server gave the entitlement, by its own clock, and how far that was ahead of the device's. */
  checkedAt: z.number(),
  clockOffset: z.number().default(0),
  /** The id that this address had before the server was restored from a backup that lacks it. */
  formerUserId: z.string().optional(),
});

/** What outlasts a sign-in. */
const deviceSchema = z.object({
  /** Those who have signed in here, latest first. The device holds their libraries. */
  knownUsers: z.array(userSchema).default([]),
  /** Signed out here, and not yet ended on the server. */
  tokensToEnd: z.array(z.object({ token: z.string(), userId: z.string() })).default([]),
  /** Deleted on the server, and not yet erased here. */
  usersToErase: z.array(z.string()).default([]),
  /** Why the last sign-in ended, unless the user signed out. */
  endedBy: z.enum(['refusal', 'deletion']).optional(),
  sentCode: deliverySchema.extend({ address: z.string(), sentAt: z.number(), replacesAnother: z.boolean() }).optional(),
});

export type Login = z.infer<typeof loginSchema>;
export type Saved = z.infer<typeof deviceSchema> & { login?: Login };

/** May be applied again, to what another tab or an interrupted write has left. */
export type Change = (saved: Saved) => Saved;

/** A record that is damaged counts as none. */
function parse<T>(schema: z.ZodType<T>, text: string | null | undefined): T | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

/** The sign-in in secret storage. A change shows at once, and is kept in memory for as long as it cannot be written. */
export class SavedAccount extends Observable<Saved> {
  protected state: Saved = deviceSchema.parse({});
  /** What storage held when it was last read or written. */
  private readonly texts = new Map<string, string | null>();
  private readonly unwritten: Change[] = [];
  private queue = Promise.resolve();

  constructor(private readonly storage: KeyValueStorage) {
    super();
  }

  get isWritten(): boolean {
    return this.unwritten.length === 0;
  }

  change(change: Change): Promise<void> {
    this.unwritten.push(change);
    this.publish(change(this.state));
    return this.sync();
  }

  /** Takes in what other tabs have written, and then writes this one's changes. */
  readonly sync = (): Promise<void> =>
    (this.queue = this.queue.then(async () => {
      await this.read();
      if (!this.isWritten) await this.write().catch(() => undefined);
    }));

  private async read(): Promise<void> {
    const changed = await Promise.all([LOGIN_KEY, DEVICE_KEY].map((key) => this.readKey(key)));
    if (!changed.includes(true)) return;
    const device = parse(deviceSchema, this.texts.get(DEVICE_KEY)) ?? deviceSchema.parse({});
    const login = parse(loginSchema, this.texts.get(LOGIN_KEY));
    // The two records are not written in one step.
    const hasEnded =
      login &&
      (device.tokensToEnd.some(({ token }) => token === login.token) || device.usersToErase.includes(login.user.id));
    const stored: Saved = { ...device, login: hasEnded ? undefined : login };
    this.publish(this.unwritten.reduce((saved, change) => change(saved), stored));
  }

  /** Resolves to whether the record has changed. One that the phone cannot decrypt stays as it was last seen. */
  private async readKey(key: string): Promise<boolean> {
    const known = this.texts.get(key) ?? null;
    const text = await this.storage.getItem(key).catch(() => known);
    this.texts.set(key, text);
    return text !== known;
  }

  private async write(): Promise<void> {
    const count = this.unwritten.length;
    const { login, ...device } = this.state;
    // On a full disk the first write fails, and removing the login makes room for the second.
    await this.writeKey(DEVICE_KEY, device).catch(() => undefined);
    await this.writeKey(LOGIN_KEY, login);
    await this.writeKey(DEVICE_KEY, device);
    this.unwritten.splice(0, count);
  }

  private async writeKey(key: string, record: object | undefined): Promise<void> {
    const text = record ? JSON.stringify(record) : null;
    if (text === this.texts.get(key)) return;
    await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
    this.texts.set(key, text);
  }
}
