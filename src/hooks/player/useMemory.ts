/** The Player reads its records once, as it opens. A sync or a sign-in may change them later, and moves nothing. */
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { ONLY_ID, pieceId } from '../../lib/library/ids';
import type { Library } from '../../lib/library/library';
import type { Setup } from '../../lib/playback/settings';
import { changedFields, pieceSchema, playerSettingsSchema } from '../../lib/reading/memory';
import type { Reader } from '../../lib/reading/reader';
import type { Score } from '../../lib/score/parse';
import { useRecord } from '../library/useRecord';
import { usePlayerState } from './usePlayerState';
import { useReading } from './useReader';

const REMEMBERED = [playerSettingsSchema, pieceSchema].flatMap((schema) => Object.keys(schema.unwrap().shape));

const measureId = ({ id }: Score, number: number) => `${id}.${number}`;

/** A piece that has only been previewed opens as its preview was left. */
const savedPiece = (library: Library, score: Score) =>
  library.get('piece', pieceId(score)) ?? library.get('piece', pieceId({ ...score, isPreview: true }));

/** A lesson sets its own hands and tempo, so it neither takes nor changes what the piece remembers. */
export function useRememberedSetup(score: Score, isLesson: boolean): Partial<Setup> {
  const library = useLibrary();
  const [setup] = useState(() => {
    const piece = savedPiece(library, score);
    const weak = score.measures.flatMap(({ number }) => {
      const record = library.get('weakMeasure', measureId(score, number));
      return record ? [[number, record.hands] as const] : [];
    });
    return { ...library.get('playerSettings', ONLY_ID), ...(!isLesson && piece), weakHands: Object.fromEntries(weak) };
  });
  return setup;
}

export function useRememberedPage(reader: Reader, isLesson: boolean): void {
  const library = useLibrary();
  const { score } = useOpenScore();
  const [page] = useState(() => (isLesson ? undefined : savedPiece(library, score)?.turnedTo));
  useLayoutEffect(() => page && reader.reopen(page), [reader, page]);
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
 * Saves at each change of a setting, the page or the measure, as an app may be closed without warning.
 * Without a change it saves nothing, as that would overwrite what another device has synced.
 */
export function useRememberSetup(reader: Reader, isLesson: boolean): void {
  const { player, score } = useOpenScore();
  const library = useLibrary();
  const [, saveSettings] = useRecord('playerSettings');
  const view = useReading(reader, (reading) => reading.view);
  const watched = usePlayerState((state) =>
    JSON.stringify([state.playing, ...REMEMBERED.map((name) => Reflect.get(state, name))]),
  );

  function read() {
    const setup = player.getSetup();
    const { turnedTo } = reader.getState();
    const page = turnedTo && { step: turnedTo.step, beat: turnedTo.fragment.beat };
    const place =
      setup.loop || !page || player.getState().playing
        ? { turnedTo: setup.loop && page }
        : { progress: page.step, turnedTo: page.beat > 0 ? page : undefined };
    return { settings: playerSettingsSchema.parse(setup), piece: pieceSchema.parse({ ...setup, ...place }), view };
  }
  const last = useRef(useState(read)[0]);
  const awaitsSync = useRef(false);

  const save = useEffectEvent((isLeaving: boolean) => {
    const [before, now] = [last.current, read()];
    last.current = now;
    const settings = changedFields(before.settings, now.settings);
    if (settings) saveSettings((current) => ({ ...current, ...settings }));
    const changed = Object.keys(changedFields(before.piece, now.piece) ?? {});
    if (isLesson || (changed.length === 0 && !awaitsSync.current)) return;
    // A new measure alone is not worth a request.
    const playsOn = !isLeaving && player.getState().playing && now.view === before.view;
    awaitsSync.current = playsOn && changed.every((name) => name === 'progress');
    if (awaitsSync.current) library.setWithoutSync('piece', pieceId(score), now.piece);
    else library.set('piece', pieceId(score), now.piece);
  });
  useEffect(() => save(false), [watched, view]);
  useEffect(() => () => save(true), []);
}
