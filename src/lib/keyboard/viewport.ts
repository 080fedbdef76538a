/** Which part of the keyboard the strip shows. Lengths are in white keys. */
import { KEY_WIDTH, LOWEST_KEY } from '../../constants/piano';
import { clamp } from '../numbers';
import { KEYS, WHITE_KEYS } from './keys';

export interface Stretch {
  left: number;
  span: number;
}

export interface Spans {
  /** What the user chose, or the strip opened with. */
  preferred: number;
  /** How far the strip may widen to show a phrase. */
  widest: number;
}

const MARGIN = 0.25;
/** The strip stays this much wider than it needs to be rather than zoom back and forth. */
const ZOOM_SLACK = 4;

/** The stretch that holds these keys, if there are any. */
export function stretchOf(midis: readonly number[]): Stretch | undefined {
  const keys = midis.flatMap((midi) => KEYS[midi - LOWEST_KEY] ?? []);
  if (keys.length === 0) return undefined;
  const left = Math.max(0, Math.min(...keys.map((key) => key.left)) - MARGIN);
  const right = Math.min(WHITE_KEYS, Math.max(...keys.map((key) => key.left + key.width)) + MARGIN);
  return { left, span: right - left };
}

export function centredOn(centre: number, wantedSpan: number): Stretch {
  const span = Math.min(WHITE_KEYS, wantedSpan);
  return { left: clamp(centre - span / 2, 0, WHITE_KEYS - span), span };
}

export function centreOf({ left, span }: Stretch): number {
  return left + span / 2;
}

export function contains(outer: Stretch, inner: Stretch): boolean {
  const slack = 1e-6;
  return inner.left >= outer.left - slack && inner.left + inner.span <= outer.left + outer.span + slack;
}

/** As much of the piece's range as leaves the keys wide enough for a finger. */
export function openingSpan(range: Stretch | undefined, widthPt: number): number {
  return Math.min(WHITE_KEYS, clamp(range?.span ?? 0, widthPt / KEY_WIDTH.roomy, widthPt / KEY_WIDTH.finger));
}

/** Keeps the due keys in view, moving seldom, and shows as much of the phrase around them as fits. */
export function follow(view: Stretch, due: Stretch, phrase: Stretch, spans: Spans): Stretch {
  const span = Math.max(spans.preferred, due.span, Math.min(phrase.span, spans.widest));
  const settled = contains(view, due) && view.span <= Math.max(span, spans.widest) + ZOOM_SLACK;
  const seesPhrase = contains(view, phrase) || phrase.span > span;
  if (settled && seesPhrase) return view;

  // Sliding is calmer than zooming, so keep the present size where it will do.
  const size = view.span >= span && view.span <= span + ZOOM_SLACK ? view.span : span;
  const slack = (size - due.span) / 2;
  return centredOn(clamp(centreOf(phrase), centreOf(due) - slack, centreOf(due) + slack), size);
}
