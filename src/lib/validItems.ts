import * as z from 'zod';

/** A list that drops its unknown or damaged items and keeps the rest. */
export const validItems = <Item extends z.ZodType>(item: Item) =>
  z.array(z.unknown()).transform((items) =>
    items.flatMap((value) => {
      const result = item.safeParse(value);
      return result.success ? [result.data] : [];
    }),
  );
