/** The Player reads its records once, as it opens. A sync or a sign-in may change them later, and moves nothing. */
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { ONLY_ID, pieceId } from '../../lib/library/ids';
import type { Setup } from '../../lib/playback/settings';
import { changedFields, pieceSchema, playerSettingsSchema } from '../../lib/reading/memory';
import { turnedAwayTo, type Reader } from '../../lib/reading/reader';
import type { Score } from '../../lib/score/parse';
import { useRecord } from '../library/useRecord';
import { usePlayerState } from './usePlayerState';
import { useReading } from './useReader';

const REMEMBERED = [playerSettingsSchema, pieceSchema].flatMap((schema) => Object.keys(schema.unwrap().shape));

const measureId = ({ id }: Score, number: number) => `${id}.${number}`;

/**
 * A piece that has only been previewed opens as its preview was left. A lesson sets its own hands and tempo, so it
 * neither takes nor changes what the piece remembers.
 */
export function useRememberedSetup(score: Score, isLesson: boolean): Partial<Setup> {
  const library = useLibrary();
  const [setup] = useState(() => {
    const piece = library.get('piece', pieceId(score)) ?? library.get('piece', pieceId({ ...score, isPreview: true }));
    const weak = score.measures.flatMap(({ number }) => {
      const record = library.get('weakMeasure', measureId(score, number));
      return record ? [[number, record.hands] as const] : [];
    });
    return { ...library.get('playerSettings', ONLY_ID), ...(!isLesson && piece), weakHands: Object.fromEntries(weak) };
  });
  return setup;
}

/** Saves each measure's result as it changes, in a lesson too. A preview's measures are the whole piece's. */
export function useRememberWeakMeasures(): void {
  const library = useLibrary();
  const { player, score } = useOpenScore();
  useEffect(() => {
    let last = player.getState().weakHands;
    const unsubscribe = player.subscribe(() => {
      const [before, { weakHands }] = [last, player.getState()];
      if (weakHands === before) return;
      last = weakHands;
      for (const [number, hands] of Object.entries(changedFields(before, weakHands) ?? {})) {
        library.set('weakMeasure', measureId(score, Number(number)), hands ? { hands } : null);
      }
    });
    return () => {
      // A mode may hold its last verdicts back until the music stops.
      player.pause();
      unsubscribe();
    };
  }, [library, player, score]);
}

/**
 * Saves at each change of a setting or of the page, and on leaving; while music plays, not at each measure.
 * Without a change it saves nothing, as that would overwrite what another device has synced.
 */
export function useRememberSetup(reader: Reader, isLesson: boolean): void {
  const { player, score } = useOpenScore();
  const [, saveSettings] = useRecord('playerSettings');
  const [, savePiece] = useRecord('piece', pieceId(score));
  const view = useReading(reader, (reading) => reading.view);
  const watched = usePlayerState((state) =>
    JSON.stringify(REMEMBERED.map((name) => (name === 'progress' && state.playing ? -1 : Reflect.get(state, name)))),
  );

  function read() {
    const setup = player.getSetup();
    const pageRead = setup.loop ? undefined : turnedAwayTo(reader.getState());
    const piece = pieceSchema.parse({ ...setup, progress: pageRead?.step ?? setup.progress });
    return { settings: playerSettingsSchema.parse(setup), piece };
  }
  const last = useRef(useState(read)[0]);

  const save = useEffectEvent(() => {
    const { settings, piece } = read();
    const changes = changedFields(last.current.settings, settings);
    if (changes) saveSettings((current) => ({ ...current, ...changes }));
    if (!isLesson && changedFields(last.current.piece, piece)) savePiece(piece);
    last.current = { settings, piece };
  });
  useEffect(() => save(), [watched, view]);
  useEffect(() => () => save(), []);
}
