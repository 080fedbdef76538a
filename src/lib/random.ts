/** Park and Miller's generator, from 0 up to 1. */
export function seeded(seed: number): () => number {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  // A small seed's first number is small too.
  next();
  return next;
}
