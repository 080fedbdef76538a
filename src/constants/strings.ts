export const APP_NAME = 'Piano Sheet Music';

const count = (amount: number, one: string, many = `${one}s`) => `${amount} ${amount === 1 ? one : many}`;

export const COMMON = {
  back: 'Back',
  retry: 'Retry',
  done: 'Done',
  loading: 'Loading',
  categories: { etude: 'Etudes', classical: 'Classical', popular: 'Popular', famous: 'Famous works' },
  levelName: (level: number) => ['Beginner', 'Easy', 'Medium', 'Advanced', 'Expert'][level - 1] ?? '',
  level: (level: number) => `Difficulty ${level} of 5`,
};

export const FAILURES = {
  offline: { title: "You're offline", hint: 'Check your connection, then try again.' },
  unreachable: { title: "Can't reach the catalogue", hint: 'You may be offline, or the server may be down.' },
  timeout: { title: 'The catalogue is not answering', hint: 'Your connection may be slow. Try again.' },
  server: { title: 'The catalogue had a problem', hint: 'Try again in a moment.' },
  notFound: { title: 'Score not found', hint: 'It may have been withdrawn from the catalogue.' },
};

export const DISCOVER = {
  title: 'Discover',
  recent: 'Recently played',
  seeAll: 'See all',
  seeAllOf: (row: string) => `See all: ${row}`,
  showingSaved: 'Showing the pieces from your last visit.',
  emptyRow: 'No pieces here yet.',
  unloadedRow: 'Pieces will appear when the catalogue loads.',
};

export const CREDITS = {
  title: 'Credits',
  entries: [
    { what: 'Piano', who: 'Salamander Grand Piano V3 by Alexander Holm, CC BY 3.0. Shortened and made mono.' },
    {
      what: 'Engraving',
      who: 'Verovio by the RISM Digital Center, LGPL 3.0, with its Leipzig music font, SIL OFL 1.1.',
    },
    {
      what: 'Fonts',
      who: 'Zilla Slab by the Mozilla Foundation, IBM Plex Mono by IBM, and Tinos by its project authors, all SIL OFL 1.1.',
    },
    { what: 'Icons', who: 'Material Design Icons by Pictogrammers, Apache 2.0.' },
    { what: 'Scores', who: "Each score's page names its source and licence." },
  ],
};

export const SEARCH = {
  title: 'Search',
  placeholder: 'Title, composer or arranger',
  find: 'Find',
  clear: 'Clear the text',
  category: 'Category',
  difficulty: 'Difficulty',
  found: (total: number) => count(total, 'score'),
  searching: 'Searching',
  none: 'No scores match',
  noneHint: 'Try fewer words or another spelling.',
  noneFilteredHint: 'Try other words, or search without the filters.',
  clearFilters: 'Clear filters',
};

export const DETAIL = {
  play: 'Play',
  arrangedBy: (arranger: string) => `Arranged by ${arranger}`,
  duration: 'Duration',
  pages: 'Pages',
  metre: 'Metre',
  measures: 'Measures',
  opening: 'The opening measures',
  tracks: 'Tracks',
  source: 'Source',
  licence: 'Licence',
  browse: 'Browse the catalogue',
};

export const PLAYER = {
  play: 'Play',
  pause: 'Pause',
  restart: 'Back to the start',
  position: 'Position',
  measure: (label: string) => `Measure ${label}`,
  measureShort: (label: string) => `m. ${label}`,
  goToMeasure: (label: string) => `Go to bar ${label}`,
  page: (page: number, pages: number) => `Page ${page} of ${pages}`,
  pageShort: (page: number, pages: number) => `p. ${page}/${pages}`,
  pages: 'Pages',
  pageMissing: "This page didn't load",
  unavailable: 'Playback unavailable',
  unavailableHint: 'You can still read the score.',
  soundFailed: "The piano's sound didn't load.",
  slower: 'Slower',
  faster: 'Faster',
  tempo: 'Tempo',
  resetTempo: (pct: number) => `Tempo ${pct}%. Reset to 100%`,
  metronome: 'Metronome',
  metronomeShort: 'Click',
  metronomeVolume: 'Metronome volume',
  playAlong: 'Play along',
  loop: 'Loop',
  looping: (from: string, to: string) => (from === to ? `Looping measure ${from}` : `Looping measures ${from}–${to}`),
  pickLoopStart: 'Tap the first measure to loop',
  pickLoopEnd: 'Now tap the last measure',
  cancel: 'Cancel',
  loopFrom: 'First measure',
  loopTo: 'Last measure',
  loopHere: 'Loop this measure',
  endLoop: 'End the loop',
  earlier: (what: string) => `${what}: earlier`,
  later: (what: string) => `${what}: later`,
  hands: 'Hands',
  hand: { left: 'Left', both: 'Both', right: 'Right' },
  handName: { left: 'Left hand', both: 'Both hands', right: 'Right hand' },
  keyboard: 'Piano keyboard',
  keyboardPosition: 'Keyboard position',
  keyLight: {
    right: 'right hand',
    left: 'left hand',
    rightNext: 'next for the right hand',
    leftNext: 'next for the left hand',
    wrong: 'wrong key',
  },
  zoomIn: 'Larger keys',
  zoomOut: 'Smaller keys',
  options: 'Practice options',
  countIn: 'Counting in',
  playLitKeys: 'Play the lit keys',
  hits: 'Hits',
  misses: 'Misses',
  tally: (hits: number, misses: number) => `${count(hits, 'hit')}, ${count(misses, 'miss', 'misses')}`,
  accuracy: 'Accuracy',
  finished: 'You reached the end',
  flawless: 'Not one wrong key',
  again: 'Play again',
};
