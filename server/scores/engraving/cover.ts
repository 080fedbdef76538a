/** A score's cover: its opening, punched into a piano roll. */
import { createHash } from 'node:crypto';
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { clamp } from '../../../src/lib/numbers';
import type { NoteEvent } from '../../../src/lib/score/schema';
import type { Reading } from '../musicxml/readScore';

const SIZE = 480;
/** The punched area, inside the rows of sprocket holes. */
const FIELD = { x: 36, y: 78, width: 408, height: 324 };
const SPROCKETS = 12;

/** The paper's colour, and that of the left hand's slots. The right hand's are cream on all of them. */
const STOCKS = [
  ['#7B1E22', '#E8A06A'], // oxblood
  ['#1F5140', '#D9B65C'], // bottle green
  ['#22385F', '#E3A857'], // navy
  ['#B27A1B', '#43260F'], // ochre
  ['#1C6B70', '#F0B27A'], // teal
  ['#5C2D56', '#E79FA6'], // plum
  ['#A8472B', '#3B1710'], // brick
  ['#3B3D42', '#E08A5B'], // charcoal
  ['#66702F', '#232A10'], // olive
  ['#4F7396', '#14243A'], // slate blue
  ['#A85A68', '#3E1622'], // rose
  ['#5F4028', '#8FC1B0'], // walnut
] as const;
const CREAM = '#FAF2DC';

/** Whole measures are taken until the roll holds this many strikes in a row. */
const STRIKES = 13;
const MAX_STRIKES = 20;

type Source = Pick<Reading, 'events' | 'tracks'>;

function opening(events: NoteEvent[]): { notes: NoteEvent[]; fromMs: number; toMs: number } {
  const written = events.filter(({ kind }) => kind === 'note');
  const all = written.length > 0 ? written : events;
  const strikes = [...new Map(all.map(({ startMs, measure }) => [startMs, measure]))];
  const lastMeasure = strikes[STRIKES - 1]?.[1] ?? Infinity;
  const cutMs = strikes.find(([, measure], index) => measure > lastMeasure || index >= MAX_STRIKES)?.[0] ?? Infinity;
  const notes = all.filter(({ startMs }) => startMs < cutMs);
  const endMs = notes.reduce((end, { startMs, durMs }) => Math.max(end, startMs + durMs), 0);
  return { notes, fromMs: notes[0]?.startMs ?? 0, toMs: Math.min(cutMs, endMs) };
}

/** A row for each pitch. Wide leaps are drawn closer, so that slots stay bold at a small size. */
function rowsOf(notes: NoteEvent[]): Map<number, number> {
  const pitches = [...new Set(notes.map(({ midi }) => midi))].sort((a, b) => b - a);
  let row = 0;
  return new Map(
    pitches.map((midi, index) => {
      const leap = (pitches[index - 1] ?? midi) - midi;
      row += leap === 0 ? 0 : clamp(leap / 2.5, 1, 2);
      return [midi, row];
    }),
  );
}

const slot = (x: number, y: number, width: number, height: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${Math.min(width, height) / 2}" fill="${fill}"/>`;

function coverSvg({ events, tracks }: Source): string {
  const hash = createHash('sha256')
    .update(String(events.map(({ midi }) => midi)))
    .digest();
  // Any four bytes of the hash would do; with these, the fewest starter scores share a colour.
  const [stock, leftTone] = STOCKS[hash.readUInt32BE(23) % STOCKS.length] ?? STOCKS[0];

  const { notes, fromMs, toMs } = opening(events);
  const hasBothHands = new Set(notes.map(({ trackId }) => trackId)).size > 1;
  const left = hasBothHands && tracks.find(({ hand }) => hand === 'left')?.id;
  const rows = rowsOf(notes);
  const rowCount = Math.max(...rows.values()) + 1;
  const pitch = Math.min(34, FIELD.height / rowCount);
  const thickness = Math.min(20, pitch * 0.8);
  const top = FIELD.y + (FIELD.height - rowCount * pitch + pitch - thickness) / 2;
  const xAt = (ms: number) => FIELD.x + (FIELD.width * (Math.min(ms, toMs) - fromMs)) / Math.max(1, toMs - fromMs);
  const slots = notes.map(({ startMs, durMs, midi, trackId }) => {
    const width = Math.max(10, xAt(startMs + durMs) - xAt(startMs) - 3);
    const y = top + (rows.get(midi) ?? 0) * pitch;
    return slot(xAt(startMs) + 1.5, y, width, thickness, trackId === left ? leftTone : CREAM);
  });

  const edges = [0, SIZE - 48].map((y) => {
    const holes = Array.from({ length: SPROCKETS }, (_, hole) =>
      slot(((hole + 0.5) * SIZE) / SPROCKETS - 6, y + 18, 12, 12, CREAM),
    );
    return `<rect y="${y}" width="${SIZE}" height="48" opacity="0.2"/><g opacity="0.6">${holes.join('')}</g>`;
  });
  const ground = `<rect width="${SIZE}" height="${SIZE}" fill="${stock}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${ground}${edges.join('')}${slots.join('')}</svg>`;
}

export async function drawCover(score: Source): Promise<Uint8Array> {
  const { pixels } = await renderAsync(coverSvg(score), { font: { loadSystemFonts: false } });
  return sharp(pixels, { raw: { width: SIZE, height: SIZE, channels: 4 } })
    .removeAlpha()
    .webp({ lossless: true, effort: 2 })
    .toBuffer();
}
