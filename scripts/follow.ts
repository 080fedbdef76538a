/** Plays a file to the app's follower, and prints where it held the pianist to be and which notes were wrong. */
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { program } from 'commander';
import { followNotes } from './following/followNotes';
import { midiNotes } from './following/midiNotes';
import { timelineOf } from './following/timelineOf';
import { followSound } from './hearing/followSound';
import { isWav, readWav } from './hearing/wav';

const HELP = `
Prints one JSON object:
  positions  [atMs, measure, beat]: what the follower held from that moment of the take on
  wrong      [atMs, midi] of the notes that the summary would call wrong`;

const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'It is a folder.',
  EACCES: 'Permission to read it was denied.',
};

function open<T>(path: string, read: (bytes: Buffer) => T): T {
  try {
    return read(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return program.error(`Cannot use ${path}. ${FILE_ERRORS[code] ?? message}`);
  }
}

program
  .name('npm run -s follow --')
  .description("Plays a take to the app's score follower, from the beginning of the piece.")
  .argument('<score>', 'a MusicXML file, plain or compressed')
  .argument('<take>', 'a standard MIDI file, or a WAV file of a piano')
  .addHelpText('after', HELP)
  .showHelpAfterError('Run it with --help for its arguments.')
  .action((score: string, take: string) => {
    const timeline = open(score, timelineOf);
    const played = open(take, (bytes) => (isWav(bytes) ? readWav(bytes) : midiNotes(bytes)));
    console.log(JSON.stringify('samples' in played ? followSound(timeline, played) : followNotes(timeline, played)));
  })
  .parse();
