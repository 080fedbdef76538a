/** Written by `scripts/pianoSamples.ts`, and bundled with the app. */
const files = require.context('../../../assets/piano', false, /\.flac$/);

/** The bundler's handle on a recording. */
export function sampleFile(name: string): number {
  return files(`./${name}.flac`);
}
