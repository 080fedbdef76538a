import { MAX_NAME_LENGTH } from '../library';
import { count } from './common';

export const LIBRARY = {
  title: 'Library',
  segments: {
    favourites: 'Favourites',
    collections: 'Collections',
    history: 'History',
    downloads: 'Downloads',
    own: 'My scores',
  },
  ownShort: 'Mine',
  empty: {
    favourites: { title: 'No favourites yet', hint: 'Tap the heart on any piece to keep it here.' },
    collections: { title: 'No collections yet', hint: 'Gather pieces for a lesson, a recital or a mood.' },
    history: { title: 'Nothing played yet', hint: 'Each time you listen or play along, it is noted here.' },
    downloads: { title: 'No downloads yet', hint: 'Download a piece to read and play it with no connection.' },
    own: {
      title: 'Bring your own music',
      hint: 'Tap Add for a PDF, photos of a page or a MusicXML file. Only you can see them.',
    },
    collection: { title: 'Nothing in here yet', hint: 'Open a piece and tap Collection to add it.' },
  },
  discover: 'Discover pieces',
  pieces: (amount: number) => count(amount, 'piece'),
  unknownScore: 'A piece from another device',
  unknownScoreHint: 'Its details come with the next connection.',
  erasedScore: 'A piece that was removed',
  undo: 'Undo',
  removed: (title: string) => `Removed ${title}`,
};

export const FAVOURITES = {
  button: 'Favourite',
  remove: (title: string) => `Remove ${title} from favourites`,
};

export const COLLECTIONS = {
  button: 'Collection',
  add: 'Add to collection',
  create: 'New collection',
  createButton: 'Create',
  name: 'Name',
  newName: 'Name of a new collection',
  nameExample: 'Recital',
  faults: {
    empty: 'Type a name.',
    tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
    taken: 'Name already exists. Choose another.',
  },
  label: 'Collection',
  renameTitle: 'Rename collection',
  save: 'Save',
  reorder: 'Reorder',
  up: (title: string) => `Move ${title} up`,
  down: (title: string) => `Move ${title} down`,
  remove: (title: string) => `Remove ${title} from this collection`,
  delete: 'Delete collection',
  deleteHint: (name: string) => `“${name}” will be deleted. Its pieces stay in your favourites, history and downloads.`,
  deleteButton: 'Delete',
  missing: 'Collection not found',
  missingHint: 'It may have been deleted, or belong to another account.',
  clash: (name: string) => `Two collections were named “${name}”`,
  clashHint: (name: string) => `Both were kept. One is now “${name}”.`,
  clashSeen: 'OK',
};

export const SYNC = {
  guest: 'On this device',
  guestLabel: 'Kept on this device only. Sign in to sync.',
  syncing: 'Syncing',
  synced: 'Synced',
  waiting: (amount: number) => `${count(amount, 'change')} to sync`,
  offline: 'Offline',
  failed: 'Not synced',
  again: 'Sync now',
  device: {
    read: { title: "Your library couldn't be read", hint: 'Nothing has been erased. It will be tried again.' },
    write: { title: "Changes can't be saved on this device", hint: 'Free some space, and keep the app open.' },
  },
};

const RECORD_NAMES = new Map<string, [one: string, several?: string]>([
  ['favourite', ['favourite']],
  ['collection', ['collection']],
  ['item', ['piece in a collection', 'pieces in collections']],
  ['session', ['history entry', 'history entries']],
  ['quiz', ['drill result']],
  ['drill', ['drill']],
  ['lesson', ['lesson']],
  ['piece', ['place in a piece', 'places in pieces']],
  ['weakMeasure', ['weak measure']],
  ['recent', ['recently played piece']],
  ['setting', ['setting']],
]);

export const REFUSED = {
  title: (amount: number) => `${count(amount, 'change')} couldn't be synced`,
  noReason: 'The server gave no reason.',
  review: 'Review',
  line: (kind: string, amount: number, reason: string) =>
    `${count(amount, ...(RECORD_NAMES.get(kind) ?? ['other change']))}: ${reason}`,
  kept: 'Nothing is lost from this device, and everything else goes on syncing.',
  makeRoom: (amount: number) =>
    amount === 1 ? 'Delete the oldest history entry' : `Delete the ${amount} oldest history entries`,
  discard: (amount: number) => `Discard ${count(amount, 'change')}`,
};

export const QUIZ_HISTORY = {
  none: 'Finish a drill on the Learn tab, and its result is kept here.',
  score: (correct: number, questions: number) => `${correct} of ${questions}`,
  more: 'Show more',
};
