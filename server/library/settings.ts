import { DEFAULT_SETTINGS } from '../../src/constants/library';
import { settingsSchema } from '../../src/lib/library/kinds';
import type { Write } from '../../src/lib/library/merge';
import type { UserSettings } from '../contracts';
import { bodyOf, claimOf } from './calls';
import { UserRecords, type RecordStorage } from './lockedRecords';

export const userSettings = (storage: RecordStorage): UserSettings => ({
  async of(userId) {
    const chosen = await new UserRecords(storage, userId).list('setting');
    return settingsSchema.parse(Object.assign({}, DEFAULT_SETTINGS, ...chosen));
  },

  async change(userId, request) {
    const claim = claimOf(request);
    const writes = Object.entries(bodyOf(request, settingsSchema.partial().strict())).map(([id, setting]): Write => ({
      kind: 'setting',
      id,
      value: { [id]: setting },
      ...claim,
    }));
    await new UserRecords(storage, userId).edit((records) => records.write(writes));
  },
});
