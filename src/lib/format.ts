/** 83 seconds is "1:23". */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 1,250,000 bytes is "1.3 MB". */
export function formatBytes(bytes: number): string {
  return bytes < 999_000 ? `${Math.ceil(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

/** A title whose lines never break inside "Op. 9", "BWV 846" or "II. Adagio". */
export function formatTitle(title: string): string {
  return title.replace(/([\p{L}.]) (?=\d)/gu, '$1\u00a0').replace(/\b([IVX]+\.) /g, '$1\u00a0');
}
