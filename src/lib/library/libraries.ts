import type { RowStorage } from '../device/rowStorage';
import { fromFormerAccount, fromGuest } from './handOver';
import { Library, type Device } from './library';
import { Upgrade, type OlderFormats } from './migrations';
import { UserStore } from './userStore';

export interface Platform extends Device, OlderFormats {
  openStorage(space: string): RowStorage;
  /** Asks the system not to clear the storage when it is short of space. */
  askToPersist(): void;
}

/** The device's stores, one for each account and one for the guest. Each stays open, so nothing unsaved is dropped. */
export class Libraries {
  private readonly stores = new Map<string | undefined, UserStore>();
  private shown?: { userId: string | undefined; library: Library };

  constructor(private readonly platform: Platform) {}

  storeOf(userId: string | undefined): UserStore {
    let store = this.stores.get(userId);
    if (!store) this.stores.set(userId, (store = this.open(userId)));
    return store;
  }

  /**
   * The library to show while this user is signed in. At sign-in it is still the guest's, which `prepare` switches to
   * the account. So nothing on screen goes missing, and what began as a guest is saved to the account.
   */
  of(userId: string | undefined): Library {
    const last = this.shown;
    const isKept = last && (last.userId === userId || last.library.store === this.stores.get(undefined));
    this.shown = { userId, library: isKept ? last.library : new Library(this.storeOf(userId), this.platform) };
    return this.shown.library;
  }

  /**
   * Reads a user's store, and gives an account what the guest had. Safe to repeat. `formerId` is the id that the account
   * had before the server was restored to a time before it was made.
   */
  async prepare(userId: string | undefined, formerId?: string): Promise<void> {
    const [account, guest] = [this.storeOf(userId), this.storeOf(undefined)];
    if (account === guest) return void (await guest.settle());

    // Another tab that signs in empties the guest's store, maybe before this one has read the account's.
    const release = guest.holdOtherTabs();
    await Promise.all([account.settle(), guest.settle()]);
    const { shown } = this;
    if (!account.getState().loaded) account.whenLoaded(() => void this.prepare(userId, formerId));
    else if (shown && shown.userId === userId) {
      const { given, taken } = fromGuest(guest, account);
      account.commit(given);
      shown.library.switchTo(account);
      // The guest lets go only once the account's copy is on the device.
      account.whenSaved(() => guest.write(taken));
    }
    release();
    if (formerId && account.getState().loaded) await this.recover(formerId, account);
    await account.settle();
  }

  /** Needs no free space. Whatever is still written to the account's library is dropped. */
  async erase(userId: string): Promise<void> {
    const store = this.storeOf(userId);
    this.stores.delete(userId);
    await store.erase();
    await this.platform.removeVersion2(spaceOf(userId));
  }

  /** What fails here is done at the next launch. */
  private async recover(formerId: string, account: UserStore): Promise<void> {
    const former = this.storeOf(formerId);
    await former.settle();
    if (!former.getState().loaded) return;
    account.commit(fromFormerAccount(former, account));
    if (await account.settle()) await this.erase(formerId).catch(() => undefined);
  }

  private open(userId: string | undefined): UserStore {
    const space = spaceOf(userId);
    const upgrade = new Upgrade(this.platform, space, userId);
    const store = new UserStore(this.platform.openStorage(space), (rows) => upgrade.edits(rows));
    store.whenLoaded(() => store.whenSaved(() => void upgrade.finish(store)));
    const stopListening = store.onCommit(() => {
      stopListening();
      this.platform.askToPersist();
    });
    return store;
  }
}

const spaceOf = (userId: string | undefined) => (userId === undefined ? 'guest' : `user-${userId}`);
