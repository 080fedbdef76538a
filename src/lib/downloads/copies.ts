/** Rules for which copy of a score a user has, and when it must be fetched again. */
import type { ScoreSummary } from '../score/schema';
import { isWhole, isWholeVip, madeAtMs, type Download } from './manifest';

/** A folder on the device. A user may have several of one score until the next launch. */
export interface Copy {
  download: Download;
  /** Undefined for the guest's. */
  owner: string | undefined;
}

/** The newest copy of each of a user's scores, by id. A guest's preview does not displace a member's whole score. */
export function currentCopies(copies: readonly Copy[], owner: string | undefined): Map<string, Download> {
  const own = copies.flatMap((copy) => (copy.owner === owner ? [copy.download] : []));
  const current = new Map<string, Download>();
  for (const download of own.sort((a, b) => madeAtMs(a.folder) - madeAtMs(b.folder))) {
    const older = current.get(download.id);
    if (!older || isWhole(download) || !isWholeVip(older)) current.set(download.id, download);
  }
  return current;
}

export function isStale(download: Download, latest: ScoreSummary, isMember: boolean): boolean {
  if (download.own === 'pictures') return latest.revision !== download.revision;
  // A lapsed member keeps the whole score, which the server would now replace with its preview.
  if (!isMember && latest.isVip && isWholeVip(download)) return false;
  const lacksMembersPart = isMember && (!isWhole(download) || (!download.hasPdf && !!latest.printPageCount));
  return lacksMembersPart || latest.revision !== download.revision;
}
