import { z } from 'zod';
import { readEnvironment } from '../../settings';
import { appleSchema, googleSchema } from './settings';
import type { Stores } from './store';
import { testStore } from './testStore';

const switchSchema = z.object({ TEST_STORE: z.enum(['0', '1'], 'must be 1 or 0').default('0') });

const settingsIfAny = <Schema extends z.ZodObject>(schema: Schema) =>
  Object.keys(schema.shape).some((name) => process.env[name]) ? readEnvironment(schema) : undefined;

/** The vendors' libraries are large, so each is loaded only when its store is set up. */
export async function openStores(): Promise<Stores> {
  const apple = settingsIfAny(appleSchema);
  const google = settingsIfAny(googleSchema);
  const isTesting = readEnvironment(switchSchema).TEST_STORE === '1';
  if (isTesting) console.warn('TEST_STORE is on: anyone who signs in can take a VIP membership for nothing.');
  return {
    apple: apple && (await import('./appStore')).appStore(apple),
    google: google && (await import('./googlePlay')).googlePlay(google),
    test: isTesting ? testStore : undefined,
  };
}
