import type { FastifyRequest } from 'fastify';
import { DEFAULT_SETTINGS } from '../../src/constants/library';
import { settingsSchema, type Settings } from '../../src/lib/library/schema';
import type { Database } from '../storage/database';
import { bodyOf, claimOf } from './calls';
import { Records, type Write } from './records';

export async function settingsOf(db: Database, userId: string): Promise<Settings> {
  return settingsSchema.parse(Object.assign({}, DEFAULT_SETTINGS, ...(await new Records(db, userId).list('setting'))));
}

export async function changeSettings(db: Database, userId: string, request: FastifyRequest): Promise<void> {
  const claim = claimOf(request);
  const writes = Object.entries(bodyOf(request, settingsSchema.partial().strict())).map(([id, setting]): Write => ({
    kind: 'setting',
    id,
    value: { [id]: setting },
    ...claim,
  }));
  await new Records(db, userId).edit((records) => records.write(writes));
}
