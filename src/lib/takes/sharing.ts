/** A take as a file. Loaded only to share one. */
import { localDay } from '../dates';
import { safeFileName } from '../print/fileName';
import { midiFile, wavHead } from './fileFormats';
import { partCount } from './pcm';
import { strokesOf } from './strokes';
import type { FileFormat, Take } from './take';
import type { SharedFile } from '../sharedFile';
import type { TakeStore } from './takeStore';

/** "Ode to Joy 2027-01-05 18.05.mid", in local time. */
function nameOf({ startedAt }: Take, title: string, extension: string): string {
  const date = new Date(startedAt);
  const time = [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join('.');
  // The name's 60 characters may take 240 of a file system's 255 bytes, so the date's room comes out of the title.
  const shortTitle = safeFileName([...title].slice(0, 50).join(''));
  return `${shortTitle} ${localDay(date.getTime())} ${time}.${extension}`;
}

export async function fileOf(store: TakeStore, take: Take, title: string, format: FileFormat): Promise<SharedFile> {
  const { sound } = take;
  if (format === 'sound' && sound) {
    const parts = Array.from({ length: partCount(sound) }, (_, index) => () => store.soundPart(take, index));
    return { name: nameOf(take, title, 'wav'), type: 'audio/wav', parts: [() => wavHead(sound), ...parts] };
  }
  const strokes = strokesOf((await store.content(take)).events);
  return { name: nameOf(take, title, 'mid'), type: 'audio/midi', parts: [() => midiFile(strokes, title)] };
}
