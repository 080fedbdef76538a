/** Reads D.C., D.S., Fine, segnos and codas into marks on each measure. */
import type { Bar } from './bars';
import type { Direction } from './directions';
import type { Jump, RoadMarks, Sign } from './unfold';

const SEGNO = '(?:\ue047|\u{1d10b})';
const CODA = '(?:\ue048|\u{1d10c})';
const NUMBER = '(?:\\d|I{1,3})\\b';
/** A sign's name, its glyph or both, and its number. */
const signAlone = (name: string, glyph: string) =>
  new RegExp(`^(?:${glyph}+|${name}\\.?)(?: ?(?:${name}|${glyph}+))?(?: ?\\(?${NUMBER}[.)]?)?$`, 'iu');

const JUMP_WORDS: [Jump, RegExp][] = [
  ['daCapo', /(^|[\s(])D\.? ?C\b|\b[Dd]a [Cc]apo\b|\bDA CAPO\b|^d\. ?c\./],
  ['dalSegno', /(^|[\s(])D\.? ?S(\b|\d)|\b[Dd]al [Ss]egno\b|\bDAL SEGNO\b|^d\. ?s\./],
  ['toCoda', new RegExp(`^\\(?(to|al|alla|zur|à la) (coda|${CODA})`, 'iu')],
  ['fine', /^[([]?(fine|fin|ende)[.)\]]*$/i],
  ['coda', signAlone('coda', CODA)],
  ['segno', signAlone('segno', SEGNO)],
];
const JUMP_SOUNDS: [Jump, string][] = [
  ['daCapo', 'dacapo'],
  ['dalSegno', 'dalsegno'],
  ['toCoda', 'tocoda'],
  ['fine', 'fine'],
  ['coda', 'coda'],
  ['segno', 'segno'],
];

const isTarget = (name: string) => name === 'segno' || name === 'coda';

/** The number in "Coda 2" or "Segno II". Doubling, as in "D.S.S.", also makes the second. */
function numberIn(text: string): number | undefined {
  const [, digit, roman] = /(\d)\b|\b(I{1,3})\b/.exec(text) ?? [];
  const isDoubled = new RegExp(`S\\.? ?S\\b|segno segno|(${SEGNO}|${CODA}) ?\\1`, 'iu').test(text);
  return digit ? Number(digit) : (roman?.length ?? (isDoubled ? 2 : undefined));
}

/**
 * The attributes of `<sound>` are trusted first. Words come next, as "D.S. al Coda" may be drawn with the very signs
 * that it names.
 */
function jumpOf({ sound, words, marks }: Direction): [Jump, Sign] | undefined {
  const played = JUMP_SOUNDS.find(([, attribute]) => (sound[attribute] ?? 'no') !== 'no');
  const written = JUMP_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
  const drawn = marks.filter(({ name }) => isTarget(name));
  const jump = played && !(written && isTarget(played[0])) ? played[0] : (written ?? (drawn[0]?.name as Jump));
  if (!jump) return undefined;
  const [own = '', goal] = jump === 'toCoda' ? [words] : words.split(/\bal\b/i);
  const isDoubled = isTarget(jump) && drawn.length > 1;
  const name = played?.[0] === jump ? sound[played[1]] : undefined;
  return [jump, { name, number: numberIn(own) ?? (isDoubled ? 2 : undefined), coda: numberIn(goal ?? '') }];
}

export function readJumps(bars: Bar[], directions: Direction[], marks: RoadMarks[], warnings: string[]): void {
  for (const direction of directions) {
    const [jump, sign] = jumpOf(direction) ?? [];
    const { bar, beat } = direction;
    // A segno on the closing barline belongs to the next measure.
    const jumps = marks[jump === 'segno' && beat >= bar.quarters ? bar.index + 1 : bar.index]?.jumps;
    if (!jump || !sign || !jumps) continue;
    const { name = sign.name, number = sign.number, coda = sign.coda } = jumps[jump] ?? {};
    jumps[jump] = { name, number, coda };
  }
  for (const { jumps } of marks) if (jumps.toCoda) delete jumps.coda;

  // Older editions print the same coda sign where the music leaves and where it arrives.
  if (!marks.some(({ jumps }) => jumps.toCoda)) {
    const signed = marks.filter(({ jumps }) => jumps.coda);
    for (const [leave, arrive] of Map.groupBy(signed, ({ jumps }) => jumps.coda?.number ?? 1).values()) {
      if (!leave || !arrive) continue;
      leave.jumps.toCoda = { number: leave.jumps.coda?.number };
      delete leave.jumps.coda;
    }
  }

  const firstSegno = marks.findIndex(({ jumps }) => jumps.segno);
  marks.forEach(({ jumps }, index) => {
    if (!jumps.dalSegno || (firstSegno >= 0 && firstSegno <= index)) return;
    delete jumps.dalSegno;
    warnings.push(`The D.S. in measure ${bars[index]?.label} has no segno before it, so it is not taken.`);
  });
}
