import type { RowStorage } from '../device/rowStorage';
import { adoptGuest } from './guest';
import { Library, type Surroundings } from './library';
import { migrate } from './migrations';

interface Device extends Surroundings {
  openStorage(space: string): RowStorage;
  readVersion1(): Promise<string | null>;
}

/** One library for each account and one for the guest. Each stays open, so signing out drops nothing unsaved. */
export class Libraries {
  private readonly open = new Map<string, Library>();
  private preparing = Promise.resolve();

  constructor(private readonly device: Device) {}

  of(userId: string | undefined): Library {
    const space = userId === undefined ? 'guest' : `user-${userId}`;
    const library = this.open.get(space) ?? new Library(this.device.openStorage(space), this.device);
    this.open.set(space, library);
    return library;
  }

  /** Reads and migrates a library, and gives an account what the guest had. Safe to repeat. */
  prepare(userId: string | undefined): Promise<void> {
    const [library, guest] = [this.of(userId), this.of(undefined)];
    void library.store.settle();
    return (this.preparing = this.preparing.then(async () => {
      await migrate(guest, this.device.readVersion1);
      if (library === guest) return;
      await migrate(library);
      await adoptGuest(library, guest);
    }));
  }
}
