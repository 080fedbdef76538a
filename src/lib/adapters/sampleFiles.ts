/** Written by `scripts/pianoSamples.ts`, and bundled with the app. */
const files = require.context('../../../assets/piano', false, /\.flac$/);

/** The bundler's handle on a key's recording. */
export function sampleFile(sampledKey: number): number {
  return files(`./key${sampledKey}.flac`);
}
