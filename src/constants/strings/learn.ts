export const DRILL_NAMES = { treble: 'Treble note names', bass: 'Bass note names', keyFind: 'Key finding' };
