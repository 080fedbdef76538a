import type { CachedScore } from '../cache/state';
import { opensAsPreview, type Manifest } from '../downloads/manifest';

export type Readiness = 'ready' | 'notDownloaded' | 'preview' | 'previewNotDownloaded' | 'gone';

/** What a piece of a programme will show, and whether it needs the network for that. */
export function readinessOf(
  known: CachedScore | undefined,
  download: Manifest | undefined,
  isMember: boolean,
): Readiness {
  if (!download) {
    if (known?.withdrawn) return 'gone';
    return known?.summary?.isVip && !isMember ? 'previewNotDownloaded' : 'notDownloaded';
  }
  if (!opensAsPreview(download, isMember)) return 'ready';
  // A new member's download is still the preview, and the whole piece comes from the server.
  return isMember ? 'notDownloaded' : 'preview';
}

export const needsNetwork = (readiness: Readiness) => ['notDownloaded', 'previewNotDownloaded'].includes(readiness);
export const isPreviewOnly = (readiness: Readiness) => ['preview', 'previewNotDownloaded'].includes(readiness);
