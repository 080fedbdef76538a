/** Fits grace notes in just before their note, which does not move. */
import type { Clock } from './clock';
import { groupBy } from './lists';
import type { Note } from './notes';
import { child } from './xml';

const GRACE_MS = 70;

export function timeGraces(notes: Note[], { msAt }: Clock): Map<Note, { startMs: number; durMs: number }> {
  const times = new Map<Note, { startMs: number; durMs: number }>();
  for (const line of groupBy(notes, ({ part, voice, hand }) => `${part} ${voice} ${hand}`)) {
    let previousMs = -Infinity;
    for (const moment of groupBy(line, ({ position }) => position)) {
      const dueMs = msAt((moment as [Note])[0].position);
      const graces = moment.filter(({ isGrace }) => isGrace);
      const strikes = Math.max(1, graces.filter(({ element }) => !child(element, 'chord')).length);
      // A long run shares the time since the voice's last note with that note.
      const roomMs = dueMs > previousMs ? dueMs - previousMs : Infinity;
      const stepMs = Math.min(GRACE_MS, roomMs / (strikes + 1));
      let remaining = strikes + 1;
      for (const grace of graces) {
        if (grace === graces[0] || !child(grace.element, 'chord')) remaining = Math.max(1, remaining - 1);
        times.set(grace, { startMs: Math.round(dueMs - remaining * stepMs), durMs: Math.round(stepMs) });
      }
      if (graces.length < moment.length) previousMs = dueMs;
    }
  }
  return times;
}
