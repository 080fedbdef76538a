/** Every recording of a key is equally loud, so velocity alone sets the level. The server balances voices by it. */

/** Gentler than a real piano's, so that soft playing still carries on a phone speaker. */
const VELOCITY_CURVE = 1.5;

export const gainOf = (velocity: number) => (velocity / 127) ** VELOCITY_CURVE;

/** The velocity that is this many decibels louder. */
export const louderBy = (velocity: number, decibels: number) => velocity * 10 ** (decibels / 20 / VELOCITY_CURVE);
