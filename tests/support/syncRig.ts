/** The app's own library and sync, against the server's rules on a real database, with the clock in hand. */
import { randomUUID } from 'node:crypto';
import { accountData } from '../../server/accounts/tables';
import { usersIn } from '../../server/accounts/users';
import { UserRecords } from '../../server/library/lockedRecords';
import { sync } from '../../server/library/sync';
import { libraryData } from '../../server/library/tables';
import { migrateToLatest } from '../../server/storage/database';
import { sqliteEngine } from '../../server/storage/sqlite';
import { MAX_RECORDS } from '../../src/constants/library';
import { syncRequestSchema } from '../../src/lib/library/schema';
import { Sync } from '../../src/lib/library/sync';
import { readValue } from '../../src/lib/library/values';
import { testDevice } from './devices';

// These are ES modules, which Jest cannot load by itself.
jest.mock('kysely', () => jest.requireActual('../../server/scores/nodeRequire').nodeRequire('kysely'));
jest.mock('kysely/migration', () =>
  jest.requireActual('../../server/scores/nodeRequire').nodeRequire('kysely/migration'),
);
jest.mock('p-limit', () => jest.requireActual('../../server/scores/nodeRequire').nodeRequire('p-limit'));

const TABLES = ['libraries', 'library_records', 'library_devices'];
const KINDS_OF_020 = ['collection', 'item', 'favourite', 'setting', 'quiz', 'session'];

export const YEAR = 365 * 86_400_000;
export const tick = () => jest.setSystemTime(Date.now() + 1000);
const overWire = (value) => JSON.parse(JSON.stringify(value));

let db;
beforeAll(async () => {
  ({ db } = sqliteEngine(':memory:'));
  await migrateToLatest(db, { ...accountData.migrations, ...libraryData.migrations });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'], now: Date.parse('2027-03-01') });
});
afterAll(() => db.destroy());

/** What 0.2.0 sends, and what it keeps of an answer. */
const LIKE_020 = {
  request: ({ since, sentAt, changes }) => ({
    since,
    sentAt,
    changes: changes.map((each) => ({ ...each, onlyIf: undefined })),
  }),
  reply: ({ records, cursor, more }) => ({
    cursor,
    more,
    records: records
      .filter(({ kind }) => KINDS_OF_020.includes(kind))
      .map((record) => ({ ...record, value: readValue(record.kind, record.value) ?? null })),
  }),
};

export async function newAccount() {
  const id = randomUUID();
  await db.insertInto('users').values({ id, email: id, created_at: '' }).execute();
  const own = (query) => query.where('user_id', '=', id);
  return {
    id,
    deliver: (body) => sync(new UserRecords({ db, users: usersIn(db) }, id), syncRequestSchema.parse(body)),
    rows: (table) => own(db.selectFrom(table)).selectAll().execute(),
    setTotals: (totals) => own(db.updateTable('libraries')).set(totals).execute(),
    setValue: (kind, recordId, value) =>
      own(db.updateTable('library_records'))
        .where((row) => row.and({ kind, id: recordId }))
        .set({ value: JSON.stringify(value) })
        .execute(),
    /** Counts the account as having room for so many more records. */
    leaveRoom(records: number) {
      return this.setTotals({ records: MAX_RECORDS - records });
    },
    /** Returns a way to put the account's rows back, as copying the database's file would. */
    async backUp() {
      const copies = await Promise.all(TABLES.map(this.rows));
      return async () => {
        for (const [at, table] of TABLES.entries()) {
          await own(db.deleteFrom(table)).execute();
          for (const row of copies[at]) await db.insertInto(table).values(row).execute();
        }
      };
    },
  };
}

/** With `isOld` it talks as 0.2.0 does, until that is unset. */
export async function phone(account, { clockErrorMs = 0, isOld = false, isGuest = false } = {}) {
  const device = Object.assign(testDevice(), { clockErrorMs });
  const delayed = [];
  let [libraries, network] = [device.launch(), 'fine'];

  async function request({ body, parse }) {
    const sent = overWire(self.isOld ? LIKE_020.request(body) : body);
    self.requests.push(sent);
    if (network === 'slow') delayed.push(sent);
    if (network === 'cut' || network === 'slow') return { error: 'unreachable' };
    const rejection = self.rejects(sent);
    if (rejection) return { error: 'rejected', detail: rejection };
    const answer = overWire(await account.deliver(sent));
    return network === 'lost' ? { error: 'timeout' } : { data: parse(self.isOld ? LIKE_020.reply(answer) : answer) };
  }

  const self = {
    device,
    isOld,
    requests: [],
    /** Stands for an older server or a proxy, which refuse a whole request. */
    rejects: () => undefined,
    library: await device.open(undefined, libraries),
    syncer: undefined,
    async signIn(next = account, formerId = undefined) {
      account = next;
      self.syncer?.stop();
      self.library = await device.open(account.id, libraries, formerId);
      self.syncer = new Sync(self.library.store, { request }, 'token', device.clock);
      self.syncer.start();
    },
    /** `cut` loses the request, `lost` the answer, and `slow` holds the request back until `deliverLate`. */
    sync(condition = 'fine') {
      tick();
      network = condition;
      return self.syncer.now();
    },
    deliverLate: () => Promise.all(delayed.splice(0).map(account.deliver)),
    async restart() {
      await self.library.store.settle();
      libraries = device.launch();
      await self.signIn();
    },
    do(change) {
      tick();
      return change(self.library);
    },
    /** Saves a value unchecked, as a later release would. */
    saveRaw(kind, id, value) {
      tick();
      const { store } = self.library;
      store.write(store.replica(kind).change(id, value, device.clock(), randomUUID));
    },
    stored: (kind, id) => self.library.store.replica(kind).current.get(id)?.stored,
  };
  if (!isGuest) await self.signIn();
  return self;
}

export async function twoPhones(first = {}, second = {}) {
  const account = await newAccount();
  return [await phone(account, first), await phone(account, second), account];
}

export async function settle(...phones) {
  for (const each of [...phones, ...phones]) await each.sync();
}

export const favourites = ({ library }) => library.favourites().map(({ scoreId }) => scoreId);

/** Every record that a phone holds, of any kind. */
export const everything = ({ library }) =>
  Object.fromEntries(
    library.store
      .replicas()
      .flatMap(({ kind, current }) => [...current].map(([id, { stored }]) => [`${kind}/${id}`, stored])),
  );
