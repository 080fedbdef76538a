import { useEffect, useEffectEvent } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import type { Setup } from '../../lib/playback/settings';
import { habitsSchema, pieceSchema } from '../../lib/reading/memory';
import { turnedAwayTo, type Reader } from '../../lib/reading/reader';
import type { Score } from '../../lib/score/parse';
import { useDeviceValue } from '../library/useDeviceValue';
import { usePlayerState } from './usePlayerState';
import { useReading } from './useReader';

const REMEMBERED = [...Object.keys(habitsSchema.unwrap().shape), ...Object.keys(pieceSchema.unwrap().shape)];

/** A preview has a memory of its own, so that it does not wipe the place in the whole piece. */
function useMemory({ id, isPreview }: Score) {
  const [habits, saveHabits] = useDeviceValue('player-habits', habitsSchema);
  const [piece, savePiece] = useDeviceValue(`${isPreview ? 'preview' : 'piece'}:${id}`, pieceSchema);
  return { habits, saveHabits, piece, savePiece };
}

/** A lesson sets its own hands and tempo, so it neither takes nor changes what the piece remembers. */
export function useRememberedSetup(score: Score, isLesson: boolean): Partial<Setup> {
  const { habits, piece } = useMemory(score);
  return { ...habits, ...(!isLesson && piece) };
}

/** Saves at each change of a setting or of the page, and on leaving. While music plays, not at each measure. */
export function useRememberSetup(reader: Reader, isLesson: boolean): void {
  const { player, score } = useOpenScore();
  const { habits, saveHabits, piece, savePiece } = useMemory(score);
  const view = useReading(reader, (reading) => reading.view);
  const settings = usePlayerState((state) =>
    JSON.stringify(REMEMBERED.map((name) => (name === 'progress' && state.playing ? -1 : Reflect.get(state, name)))),
  );

  const save = useEffectEvent(() => {
    const setup = player.getSetup();
    const pageRead = setup.loop ? undefined : turnedAwayTo(reader.getState());
    const newHabits = habitsSchema.parse(setup);
    const newPiece = pieceSchema.parse({ ...setup, progress: pageRead?.step ?? setup.progress });
    if (JSON.stringify(newHabits) !== JSON.stringify(habits)) saveHabits(newHabits);
    if (!isLesson && JSON.stringify(newPiece) !== JSON.stringify(piece)) savePiece(newPiece);
  });
  useEffect(() => save(), [settings, view]);
  useEffect(() => () => save(), []);
}
