/** One sound, scheduled or sounding. */
export interface Voice {
  /** Ends the sound at `atMs`, or cancels it if it has not begun by then. The earliest release wins. */
  release(atMs: number): void;
}

export interface Clock {
  /** The audio clock, in milliseconds. */
  now(): number;
}

/** Where playback sends its sound. Times are on its clock. */
export interface AudioOutput extends Clock {
  /** `volume`, from 0 to 1, makes it quieter without changing its tone. */
  note(midi: number, velocity: number, atMs: number, volume?: number): Voice;
  tick(accent: boolean, volume: number, atMs: number): Voice;
}
