import type { IncomingListener } from '../userScores/upload';
import { pickedFile } from './pickers.web';

/** Reports the files that are dropped anywhere on the page. Returns a way to stop. */
export function onIncomingFiles({ onFiles, onHover }: IncomingListener): () => void {
  const controller = new AbortController();
  // Each element that the pointer crosses has an enter and a leave of its own.
  let depth = 0;
  function on(type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (data: DataTransfer) => void) {
    const listener = (event: DragEvent) => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      handle(event.dataTransfer);
      onHover(depth > 0);
    };
    window.addEventListener(type, listener, { signal: controller.signal });
  }
  on('dragenter', () => depth++);
  on('dragleave', () => (depth = Math.max(depth - 1, 0)));
  on('dragover', (data) => (data.dropEffect = 'copy'));
  on('drop', ({ files }) => {
    depth = 0;
    if (files.length > 0) onFiles([...files].map(pickedFile));
  });
  return () => controller.abort();
}
