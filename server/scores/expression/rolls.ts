/** Rolls the chords that have an arpeggio sign. */
import type { Rubato } from '../../../src/lib/score/schema';
import type { Strike } from '../musicxml/events';
import { groupBy } from '../musicxml/lists';
import { select } from '../musicxml/xml';
import { freeLength, strictAfter } from './curve';

const STEP_MS = 42;
const QUICKEST_STEP_MS = 22;

const signOf = ({ chain }: Strike) => select(chain.notes[0].element, 'notations', 'arpeggiate')[0]?.attributes;

/** Signs with one number, or an unbroken one, are one roll across the staves. Otherwise each hand rolls its own. */
export function rollChords(strikes: Strike[], curve: Rubato): void {
  for (const moment of groupBy(strikes.filter(signOf), ({ event }) => event.startMs)) {
    const isUnbroken = moment.some((strike) => signOf(strike)?.unbroken === 'yes');
    for (const chord of groupBy(moment, (strike) => isUnbroken || (signOf(strike)?.number ?? strike.event.trackId))) {
      const way = chord.some((strike) => signOf(strike)?.direction === 'down') ? -1 : 1;
      const events = [...new Set(chord.map(({ event }) => event))].sort((a, b) => way * (a.midi - b.midi));
      const roomMs = Math.min(
        ...events.map(({ startMs, durMs }) => freeLength(curve, { fromMs: startMs, toMs: startMs + durMs })),
      );
      // The roll takes half of a short chord, or all of a very short one.
      const evenMs = roomMs / events.length;
      const stepMs = Math.min(STEP_MS, Math.max(evenMs / 2, Math.min(QUICKEST_STEP_MS, evenMs)));
      events.slice(1).forEach((event, index) => {
        event.rollMs = strictAfter(curve, event.startMs, (index + 1) * stepMs);
        // A detached note would be over before its turn came.
        const soundMs = event.touchMs ?? event.soundMs ?? event.durMs;
        if (soundMs < 2 * event.rollMs) event.touchMs = Math.round(Math.min(event.durMs, soundMs + event.rollMs));
      });
    }
  }
}
