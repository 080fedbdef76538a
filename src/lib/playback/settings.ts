import { DEFAULT_METRONOME_VOLUME, SOUND_DELAY_MS, TEMPO_PCT } from '../../constants/playback';
import type { KeyRange, NoteSource } from '../keyboard/noteInput';
import { clamp } from '../numbers';
import type { WeakHands } from '../practice/weakMeasures';
import type { Loop } from '../timeline/passes';
import type { RouteOptions } from '../timeline/route';
import type { Hands } from '../timeline/timeline';
import { traitsOf, type ModeName } from './modes';

/** A loop starts at `fromPct` and gets faster lap by lap, up to `toPct`. */
export interface Ramp {
  fromPct: number;
  toPct: number;
}

export interface Settings {
  /** A fraction when the tempo was set in beats a minute. */
  tempoPct: number;
  hands: Hands;
  mode: ModeName;
  metronome: boolean;
  metronomeVolume: number;
  /** Counts in when listening too, and without the metronome. */
  countIn: boolean;
  /** A bar's rest between the laps of a loop. */
  loopRest: boolean;
  ramp: Ramp | undefined;
  /** From 0 to 1, for the hand that is not chosen. */
  otherHandVolume: Record<ModeName, number>;
  /** How long sound takes to reach the ear. The picture and the marking wait as long. */
  soundDelayMs: number;
  expression: boolean;
  /** What the user plays on. */
  source: NoteSource;
  /** The keys of the user's instrument. In play-along, notes beyond them play by themselves. */
  keyRange: KeyRange | undefined;
  /** Sounds the notes of a MIDI keyboard, for one that is silent by itself. */
  soundsMidi: boolean;
}

/** What it takes to pick a piece up where it was left. */
export interface Setup extends Settings {
  /** The step of the whole piece. */
  progress: number;
  loop: Loop | undefined;
  weakHands: WeakHands;
}

export const DEFAULT_SETTINGS: Settings = {
  tempoPct: TEMPO_PCT.original,
  hands: 'both',
  mode: 'listen',
  metronome: false,
  metronomeVolume: DEFAULT_METRONOME_VOLUME,
  countIn: false,
  loopRest: false,
  ramp: undefined,
  otherHandVolume: { listen: 0, playAlong: 1, follow: 1 },
  soundDelayMs: 0,
  expression: true,
  source: 'screen',
  keyRange: undefined,
  soundsMidi: false,
};

const validTempo = (pct: number) => clamp(pct, TEMPO_PCT.min, TEMPO_PCT.max);

/**
 * Numbers are held to their limits, and only a real piano is followed. A new ramp begins at its first tempo, unless
 * the tempo is given too.
 */
export function withChanges(old: Settings, changes: Partial<Settings>): Settings {
  const next = { ...old, ...changes };
  const { ramp, otherHandVolume } = changes;
  if (ramp) next.ramp = { fromPct: validTempo(ramp.fromPct), toPct: validTempo(Math.max(ramp.fromPct, ramp.toPct)) };
  if (otherHandVolume) {
    const volumes = Object.entries(otherHandVolume).map(([mode, volume]) => [mode, clamp(volume, 0, 1)]);
    next.otherHandVolume = { ...old.otherHandVolume, ...Object.fromEntries(volumes) };
  }
  if (traitsOf(next.mode).follows && next.source === 'screen') next.mode = 'playAlong';
  const rampStart = ramp?.fromPct === old.ramp?.fromPct ? undefined : ramp?.fromPct;
  return {
    ...next,
    tempoPct: validTempo(changes.tempoPct ?? rampStart ?? old.tempoPct),
    metronomeVolume: clamp(next.metronomeVolume, 0, 1),
    soundDelayMs: clamp(next.soundDelayMs, 0, SOUND_DELAY_MS.max),
  };
}

/** Whether the user is to play other notes, or on something else. */
export function changesPart(old: Settings, next: Settings): boolean {
  return (['hands', 'keyRange', 'mode', 'source'] as const).some((name) => old[name] !== next[name]);
}

export function routeOptionsOf({ expression, metronome, mode, loopRest }: Settings): RouteOptions {
  const isStrict = metronome || traitsOf(mode).takesNotes;
  return { rendering: expression ? (isStrict ? 'strict' : 'free') : 'plain', loopRest };
}

export function changesRoute(old: Settings, next: Settings): boolean {
  const [before, after] = [routeOptionsOf(old), routeOptionsOf(next)];
  return before.rendering !== after.rendering || before.loopRest !== after.loopRest;
}
