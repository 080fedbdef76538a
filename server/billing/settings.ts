import { z } from 'zod';
import { readEnvironment } from '../settings';
import type { Stores } from './store';
import { testStore } from './testStore';

const switchSchema = z.object({ TEST_STORE: z.enum(['0', '1'], 'must be 1 or 0').default('0') });

export async function openStores(): Promise<Stores> {
  const isTesting = readEnvironment(switchSchema).TEST_STORE === '1';
  if (isTesting) console.warn('TEST_STORE is on: anyone who signs in can take a VIP membership for nothing.');
  return { test: isTesting ? testStore : undefined };
}
