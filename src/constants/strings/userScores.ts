import { MAX_SCORE_BYTES, MAX_SCORE_PAGES, MAX_TITLE_LENGTH } from '../userScoreLimits';
import { count } from './common';

const MB = 1024 * 1024;
/** In the units of the limits, so that 200 MB reads as 200 MB. */
const size = (bytes: number) =>
  bytes >= 1024 * MB ? `${Number((bytes / 1024 / MB).toFixed(1))} GB` : `${Math.ceil(bytes / MB)} MB`;

interface Amount {
  scores: number;
  bytes: number;
}

export const ADD_SCORE = {
  button: 'Add',
  title: 'Add a score',
  files: { title: 'Choose files', hint: 'PDF, or MusicXML to hear it and play along' },
  photos: { title: 'Choose photos', hint: 'Several make one score' },
  camera: { title: 'Photograph pages', hint: 'One after another, laid flat in good light' },
  limits: `Only you can see them. Each may have up to ${size(MAX_SCORE_BYTES)} and ${MAX_SCORE_PAGES} pages.`,
  accountLimit: ({ scores, bytes }: Amount) => `Your account holds ${scores} scores and ${size(bytes)}.`,
  guestLimit: ({ scores, bytes }: Amount) =>
    `You will be asked to sign in. A free account holds ${scores} scores and ${size(bytes)}.`,
  room: (used: Amount, limit: Amount) =>
    `${used.scores} of ${limit.scores} scores · ${size(used.bytes)} of ${size(limit.bytes)}`,
  denied: 'The app may not use the camera. Allow it in Settings, or choose photos instead.',
  settings: 'Open Settings',
  failed: "That file couldn't be opened. Save it to this device, then choose it with Add.",
  drop: 'Drop to add to your scores',
  photographed: (pages: number) => `${count(pages, 'page')} photographed`,
  nextPage: 'Photograph the next page',
  removePage: (page: number) => `Remove page ${page}`,
  addPages: (pages: number) => `Add ${count(pages, 'page')}`,
  tooManyPhotos: `A score may have up to ${size(MAX_SCORE_BYTES)}. Remove the last page, and add the rest as a second score.`,
  photosTitle: 'Photographed pages',
};

export const UPLOADS = {
  photos: (photos: number) => count(photos, 'photo'),
  signIn: { title: 'Sign in to add your files', hint: 'They wait here, and are added once you have.' },
  unlisted: { title: "Your scores couldn't be fetched", hint: 'Check your connection, then try again.' },
  signInButton: 'Sign in',
  waiting: 'Waiting',
  waitingForSignIn: 'Waiting for you to sign in',
  waitingForConnection: 'Waiting for a connection. It goes on by itself.',
  sending: (fraction: number) => `Sending, ${Math.round(fraction * 100)}%`,
  preparing: 'Preparing',
  preparingPage: ({ done, total }: { done: number; total: number }) => `Preparing, ${done} of ${count(total, 'page')}`,
  remove: (name: string) => `Remove ${name}`,
  addAgain: 'Add it again',
  upgrade: 'More room with VIP',
};

export const REFUSALS = {
  needs_musicxml: 'Open this file in MuseScore, choose File → Export → MusicXML, and add the file that it saves.',
  empty_file: 'This file is empty. Save or download it again, then add it.',
  file_too_large: `A score may have up to ${size(MAX_SCORE_BYTES)}. Split it, or scan it at a lower resolution.`,
  too_many_pages: `A score may have up to ${MAX_SCORE_PAGES} pages. Add it in parts.`,
  duplicate: 'You have added this file before.',
  too_many_scores: 'Your account holds as many scores as it can. Delete one, then tap Retry.',
  storage_full: 'Your account has no room for this file. Delete a score, then tap Retry.',
  no_room: "The file couldn't be copied. Check that this device has room, then add it again.",
  unreadable: "This device couldn't read the file. Try again, or add it once more.",
  server_failed: "The server couldn't take this file. Try again later.",
};

export const OWN_SCORE = {
  label: 'Your score',
  pages: (pages: number) => count(pages, 'page'),
  found: (scores: number) => `${scores} of your own`,
  open: 'Open',
  firstPage: 'The first page',
  working: 'You can read it meanwhile.',
  onlyHere: 'Only on this device',
  lost: 'The server no longer has this score, and it was not downloaded here. Add its file again.',
  lostButDownloaded:
    'The server no longer has this score, so this download may be its only copy. Add its file again to have it on your other devices.',
  details: 'Title and composer',
  edit: 'Edit title and composer',
  title: 'Title',
  composer: 'Composer',
  noTitle: 'Type a title.',
  tooLong: `Use ${MAX_TITLE_LENGTH} characters or fewer.`,
  save: 'Save',
  original: (files: number) => (files > 1 ? 'Save the original photos' : 'Save the original file'),
  notSaved: "The file couldn't be saved. Check that this device has room.",
  delete: 'Delete this score',
  deleteWords: { title: 'Delete this score?', confirm: 'Delete for good', keep: 'Keep it' },
  deleteHint: (title: string) =>
    `“${title}” and its original file will be erased from your account and all your devices, with its bookmarks and history. This cannot be undone.`,
  discardWords: { title: 'Discard your changes?', confirm: 'Discard', keep: 'Keep editing' },
};

export const PAGES = {
  edit: 'Reorder, rotate or drop pages',
  title: 'Pages',
  page: (page: number) => `Page ${page}`,
  dropped: 'Dropped',
  droppedPage: (sourcePage: number) => `Dropped page ${sourcePage} of the file`,
  goTo: 'Go to page',
  earlier: 'Earlier',
  later: 'Later',
  rotate: 'Rotate',
  drop: 'Drop',
  restore: 'Put back',
  hint: 'The original file is not changed, and a dropped page can be put back.',
  piece: 'Save pages as a piece',
  pieceTitle: 'New piece',
  pieceHint: 'The piece becomes a score of its own. This one stays as it is.',
  from: 'First page',
  to: 'Last page',
  noSuchPage: (pageCount: number) => `Enter 1 to ${pageCount}.`,
  backwards: 'It comes before the first.',
  savePiece: 'Save piece',
};
