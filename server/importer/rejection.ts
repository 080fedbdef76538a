export type Cause =
  | 'source unavailable'
  | 'LilyPond error'
  | 'time limit'
  | 'not convertible'
  | 'differs from MIDI'
  | 'geometry'
  | 'refused by the server'
  | 'other';

/** Keeps one piece out of the catalogue. The rest go on. */
export class Rejection extends Error {
  constructor(
    override readonly cause: Cause,
    message: string,
  ) {
    super(message);
  }
}
