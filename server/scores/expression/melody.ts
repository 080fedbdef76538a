/** Finds the tune, measure by measure, in whichever hand it lies. */
import { groupBy } from '../musicxml/lists';
import type { Note } from '../musicxml/notes';

/** One voice in one measure. */
interface Line {
  /** The top note of each chord. */
  tops: [Note, ...Note[]];
  height: number;
  /** Its hand and its commonest note value, which identify the same accompaniment figure in other measures. */
  pattern: string;
  /** Broken, repeated or off-beat chords. */
  isFigure: boolean;
  isHeldChord: boolean;
  /** Single notes or octaves that move by step or in a rhythm of their own. */
  isTuneful: boolean;
}

/** A figure that has accompanied a tune twice within this many measures is accompaniment here too. */
const NEAR_BARS = 8;

const shareOf = <T>(items: T[], holds: (item: T) => boolean) => items.filter(holds).length / (items.length || 1);

function lineOf(notes: Note[]): Line {
  const chords = groupBy(notes, ({ beat }) => beat);
  const tops = chords.map((chord) => chord.reduce((a, b) => (b.midi > a.midi ? b : a))) as Line['tops'];
  const moves = tops.slice(1).map(({ midi }, index) => Math.abs(midi - (tops[index]?.midi ?? 0)));
  const [commonest = []] = groupBy(tops, ({ length }) => length.toFixed(2)).sort((a, b) => b.length - a.length);
  const isEven = commonest.length >= tops.length * 0.8;
  const isChordal = shareOf(chords, (chord) => new Set(chord.map(({ midi }) => midi % 12)).size > 1) >= 0.6;
  const isBroken = tops.length >= 5 && isEven && shareOf(moves, (move) => move > 2) >= 0.6;
  const isRepeated = tops.length >= 3 && isEven && shareOf(moves, (move) => move === 0) >= (isChordal ? 0.5 : 0.7);
  const isFigure = isBroken || isRepeated || (isChordal && isEven && tops[0].beat > 0);
  const isStepwise = shareOf(moves, (move) => move === 1 || move === 2) >= 0.5;
  return {
    tops,
    height: tops.reduce((sum, { midi }) => sum + midi, 0) / tops.length,
    pattern: `${tops[0].hand} ${commonest[0]?.length.toFixed(2)}`,
    isFigure,
    isHeldChord: isChordal && tops.length === 1,
    isTuneful: !isFigure && !isChordal && new Set(tops.map(({ midi }) => midi)).size >= 3 && (isStepwise || !isEven),
  };
}

/** The right hand's top line, unless it only accompanies. `lines` come from the top. */
function clearTune(lines: Line[]): Line | undefined {
  const [top, ...others] = lines;
  if (!top) return undefined;
  const isRight = ({ tops }: Line) => tops[0].hand === 'right';
  const tuneful = lines.find(({ isTuneful }) => isTuneful);
  if (!isRight(top)) return tuneful;
  if (!top.isFigure) return top.isHeldChord && tuneful && !isRight(tuneful) ? tuneful : top;
  return others.find((line) => isRight(line) && !line.isFigure && !line.isHeldChord) ?? tuneful;
}

export function findMelody(notes: Note[]): Set<Note> {
  const printed = notes.filter(({ isGrace, isHidden }) => !isGrace && !isHidden);
  const bars = groupBy(printed, ({ bar }) => bar).map((own) => {
    const lines = groupBy(own, ({ part, voice, hand }) => `${part} ${voice} ${hand}`)
      .map(lineOf)
      .sort((a, b) => b.tops[0].hand.localeCompare(a.tops[0].hand) || b.height - a.height);
    return { lines, tune: clearTune(lines) };
  });

  const accompanies = ({ pattern }: Line, index: number) =>
    bars
      .slice(Math.max(0, index - NEAR_BARS), index + NEAR_BARS + 1)
      .filter(({ lines, tune }) =>
        lines.some(
          (line) =>
            tune && line !== tune && line.pattern === pattern && (line.isFigure || line.tops[0].hand === 'left'),
        ),
      ).length >= 2;
  const tunes = bars.map(
    ({ lines: [top], tune }, index) => tune ?? (top && !accompanies(top, index) ? top : undefined),
  );
  const melody = new Set(tunes.flatMap((tune) => tune?.tops ?? []));

  // Grace notes go with the voice that they lead to.
  const voiceAt = ({ bar, part, voice }: Note) => `${bar.index} ${part} ${voice}`;
  const singing = new Set([...melody].map(voiceAt));
  return new Set([...melody, ...notes.filter((note) => note.isGrace && singing.has(voiceAt(note)))]);
}
