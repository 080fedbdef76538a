import { useState } from 'react';
import { MOST_SEMITONES } from '../../constants/input';
import { useAudio } from '../../context/AudioProvider';
import { useOpenScore } from '../../context/PlayerProvider';
import { TranspositionDetector } from '../../lib/input/transposition';
import { firstIndex } from '../../lib/numbers';
import { chordsOf } from '../../lib/timeline/chords';
import { inLap, stepAt } from '../../lib/timeline/timeline';
import { usePlayerState } from '../player/usePlayerState';
import { useMidiListening, useMidiStatus } from './useMidi';

export interface TranspositionOffer {
  /** How far above the written pitch the keyboard seems to play. */
  semitones: number;
  accept(): void;
  decline(): void;
}

/** Watches a MIDI keyboard while the player takes notes, and offers to follow it if it is transposed. */
export function useTransposition(): TranspositionOffer | undefined {
  const { player } = useOpenScore();
  const { midi } = useAudio()().inputs;
  const takesNotes = usePlayerState((state) => state.takesNotes);
  const [found, setFound] = useState<{ semitones: number; step: number }>();
  const [declined, setDeclined] = useState<number[]>([]);

  useMidiListening(takesNotes, () => {
    let watched:
      { inputs: unknown[]; chords: ReturnType<typeof chordsOf>; detector: TranspositionDetector } | undefined;
    function receive(key: number) {
      const { timeline, hands } = player.getState();
      const { semitones } = midi.getState();
      const inputs = [timeline, hands, semitones];
      if (!watched?.inputs.every((input, at) => input === inputs[at])) {
        const chords = chordsOf(timeline, hands);
        watched = { inputs, chords, detector: new TranspositionDetector(chords.map(({ keys }) => keys)) };
      }
      const positionMs = inLap(timeline, player.positionMs);
      const result = watched.detector.add(
        key,
        firstIndex(watched.chords, ({ atMs }) => atMs >= positionMs),
      );
      if (result?.semitones === 0) setFound(undefined);
      else if (result && Math.abs(semitones + result.semitones) <= MOST_SEMITONES) {
        const step = stepAt(timeline, watched.chords[result.place]?.atMs ?? 0).index;
        const total = semitones + result.semitones;
        setFound((old) => (old?.semitones === total ? old : { semitones: total, step }));
      }
    }
    return [(played) => 'midi' in played && played.down && receive(played.midi), () => setFound(undefined)];
  });

  const { semitones } = useMidiStatus();
  if (!found || found.semitones === semitones || declined.includes(found.semitones)) return undefined;
  return {
    semitones: found.semitones,
    accept() {
      midi.transpose(found.semitones);
      setFound(undefined);
      // The misses so far were the keyboard's, so the try begins again where they began.
      player.restart();
      player.seekStep(found.step);
    },
    decline: () => setDeclined([...declined, found.semitones]),
  };
}
