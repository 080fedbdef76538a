import { groupFiles, type PickedFile } from '../userScores/upload';

/** Safari converts HEIC to JPEG for an input that does not name it. */
const PHOTOS = 'image/jpeg,image/png,image/webp';

/** On a computer, `capture` would only open the file dialog. */
export const hasCamera = () => matchMedia('(pointer: coarse)').matches;

export const pickedFile = (blob: File): PickedFile => ({
  name: blob.name,
  type: blob.type,
  bytes: blob.size,
  uri: URL.createObjectURL(blob),
  blob,
});

function choose(attributes: Record<string, string>): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(pickedFile));
      input.remove();
    };
    input.click();
  });
}

/** With `accept`, iOS would grey out MusicXML, whose type it does not know. */
export const pickFiles = () => choose({ multiple: '' });

/** A browser does not say in which order they were tapped. */
export const pickPhotos = async () => groupFiles(await choose({ multiple: '', accept: PHOTOS })).flat();

export const takePhoto = (): Promise<PickedFile[] | 'denied'> => choose({ accept: PHOTOS, capture: 'environment' });
