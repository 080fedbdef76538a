import { FAILURES } from '../../constants/strings/common';
import { DOWNLOADS } from '../../constants/strings/downloads';
import type { DownloadFailure } from '../../lib/downloads/transfers';

export const failureWords = (failure: DownloadFailure) =>
  failure === 'storage' ? DOWNLOADS.storage : FAILURES[failure];
