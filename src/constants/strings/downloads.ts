import { count } from './common';

export const DOWNLOADS = {
  download: 'Download',
  downloaded: 'Downloaded',
  progress: (fraction: number) => `${Math.round(fraction * 100)}%`,
  downloading: (fraction: number) => `Downloading, ${Math.round(fraction * 100)}%`,
  waiting: 'Waiting to download',
  stop: (title: string) => `Stop downloading ${title}`,
  retry: (title: string) => `Download ${title} again`,
  remove: (title: string) => `Delete the download of ${title}`,
  removeShort: 'Delete download',
  onDevice: (size: string) => `This score takes ${size} on this device, and opens with no network.`,
  previewOnly: 'Preview only',
  failed: "The download didn't finish",
  notDeleted: "The download couldn't be deleted. Try again.",
  storage: { title: 'There is no room on this device', hint: 'Free some space, then try again.' },
  total: (scores: number, size: string) => `${count(scores, 'score')} · ${size}`,
  all: 'Download all',
  allProgress: (done: number, total: number) => `Downloading ${done} of ${total}`,
  allDone: 'All downloaded',
  allFailed: (failed: number) => `Retry ${count(failed, 'download')}`,
};
