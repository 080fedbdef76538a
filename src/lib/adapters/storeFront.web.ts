import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { PLANS, TEST_STORE_PRICES } from '../../constants/membership';
import type { Receipt, StoreEvent, StoreFront } from '../membership/storeFront';

const KEY = 'testStore.1';

const purchaseSchema = z.object({ plan: z.enum(PLANS), token: z.string(), finished: z.boolean() });
type Purchase = z.infer<typeof purchaseSchema>;

const read = async () => z.array(purchaseSchema).parse(JSON.parse((await AsyncStorage.getItem(KEY)) ?? '[]'));

async function save(purchase: Purchase) {
  const others = (await read()).filter(({ plan }) => plan !== purchase.plan);
  await AsyncStorage.setItem(KEY, JSON.stringify([...others, purchase]));
}

const receiptOf = (purchase: Purchase): Receipt => ({
  ...purchase,
  finish: () => save({ ...purchase, finished: true }),
});

/** A browser has no store. This one takes no money, and only a server with `TEST_STORE=1` offers or honours it. */
export function openStoreFront(): StoreFront {
  const listeners = new Set<(event: StoreEvent) => void>();
  return {
    name: 'test',
    listen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    prices: async () => TEST_STORE_PRICES,
    async buy(plan, userId) {
      const purchase = { plan, token: `${userId} ${Date.now()}`, finished: false };
      await save(purchase);
      for (const listener of listeners) listener(receiptOf(purchase));
    },
    unfinished: async () => (await read()).filter(({ finished }) => !finished).map(receiptOf),
    owned: async () => (await read()).map(receiptOf),
  };
}
