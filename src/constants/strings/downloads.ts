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
  previewOnDevice: (size: string) => `This score takes ${size} on this device. Only its preview opens without VIP.`,
  irreplaceable: {
    withdrawn: 'It has left the catalogue. Once deleted, it cannot be downloaded again.',
    vip: 'This is the whole score. Once deleted, only its preview can be downloaded without VIP.',
  },
  deleted: (title: string | undefined) => (title ? `Deleted the download of ${title}` : 'Deleted the download'),
  previewOnly: 'Preview only',
  failed: "The download didn't finish",
  notDeleted: "The download couldn't be deleted. Try again.",
  storage: { title: 'There is no room on this device', hint: 'Free some space, then try again.' },
  total: (scores: number, size: string) => `${count(scores, 'score')} · ${size}`,
  all: 'Download all',
  allProgress: (done: number, total: number) => `Downloading ${done} of ${total}`,
  allDone: 'All downloaded',
  someDone: (whole: number, total: number, previews: number) =>
    previews > 0 ? `${whole} of ${total} downloaded, ${count(previews, 'preview')}` : `${whole} of ${total} downloaded`,
  allFailed: (failed: number) => `Retry ${count(failed, 'download')}`,
};
