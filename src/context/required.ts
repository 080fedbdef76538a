import { useContext, type Context } from 'react';

/** Reads a context that has no default. */
export function useRequired<T>(context: Context<T | undefined>): T {
  const value = useContext(context);
  if (value === undefined) throw new Error('This component must be inside its provider.');
  return value;
}
