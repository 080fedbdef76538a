/** The address of a recording, which `scripts/pianoSamples.ts` wrote. The bundler takes every file that fits. */
export function sampleFile(name: string): string {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would make a script of each.
  return require(`../../../assets/piano/${name}.flac`);
}
