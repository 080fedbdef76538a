/** A history entry, without its score. */
export const HISTORY_ENTRY = {
  mode: 'playAlong',
  track: 'right',
  tempoPct: 60,
  startedAt: '2027-01-02T10:00:00.000Z',
  durationSec: 95,
  notesHit: 40,
  notesMissed: 3,
} as const;
