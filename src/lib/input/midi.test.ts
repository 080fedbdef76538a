import { DRUM_SILENCE_MS } from '../../constants/input';
import { MidiDecoder } from './midi';
import { MidiKeyboard } from './midiKeyboard';
import { Sustain } from './sustain';

const on = (key, velocity = 80, channel = 0) => [0x90 + channel, key, velocity];
const off = (key, channel = 0) => [0x80 + channel, key, 64];
const control = (number, value = 0, channel = 0) => [0xb0 + channel, number, value];
const pedal = (value) => control(64, value);
const signed = (keys) => keys.map(({ midi, down }) => (down ? midi : -midi));

/** The keys that a practice is told of after each message. A number is a wait. */
function told(...messages) {
  const [decoder, sustain] = [new MidiDecoder(), new Sustain()];
  let nowMs = 0;
  return messages.map((message) => {
    if (typeof message === 'number') nowMs += message;
    return signed(decoder.read(message, nowMs).flatMap((action) => sustain.apply(action)));
  });
}

async function connected(...keyboards) {
  let send;
  const midi = new MidiKeyboard({ open: async ({ onEvent }) => ((send = onEvent), () => undefined) });
  const played = [];
  midi.input.listen((each) => played.push(each));
  await new Promise(setImmediate);
  send({ keyboards });
  return { midi, played, send, play: (...messages) => messages.forEach((message) => send({ message, ageMs: 7 })) };
}

test('velocity 0 is a release', () => {
  expect(told(on(60), on(60, 0), on(60), off(60))).toEqual([[60], [-60], [60], [-60]]);
});

test('the sustain pedal is no key, and holds released keys, which can be struck again', () => {
  const messages = [pedal(127), on(60), off(60), on(60), off(60), on(64), pedal(0)];
  expect(told(...messages)).toEqual([[], [60], [], [60], [], [64], [-60]]);
});

test('clock, aftertouch, drums, a layered voice, keys off the piano and broken messages are no keys', () => {
  const others = [[0xf8], [0xfe], [0xa0, 60, 9], [0xe0, 60, 9], on(38, 80, 9), on(60, 80, 1), on(5), [0x90], []];
  expect(told(on(60), ...others).flat()).toEqual([60]);
});

test('a key repeated with no release between counts again', () => {
  expect(told(on(60), on(60), off(60)).flat()).toEqual([60, -60, 60, -60]);
});

test.each([120, 123, 124, 125, 126, 127])('controller %i releases the keys of its channel', (number) => {
  const messages = [on(60), on(64), on(48, 80, 1), control(number), on(60)];
  expect(told(...messages).slice(3)).toEqual([[-60, -64], [60]]);
});

test('All Notes Off leaves the pedal down, and Reset All Controllers and System Reset lift it', () => {
  expect(told(pedal(127), on(60), control(123), control(121))).toEqual([[], [60], [], [-60]]);
  expect(told(pedal(127), on(60), [0xff])).toEqual([[], [60], [-60]]);
});

test('a piano on channel 10 is heard, also after a change of channel, but not a rhythm beside the keys', () => {
  expect(told(on(60, 80, 9), off(60, 9)).flat()).toEqual([60, -60]);
  const rhythm = Array.from({ length: 60 }, () => [500, on(36, 80, 9), off(36, 9)]).flat();
  expect(told(on(36), ...rhythm, off(36)).flat()).toEqual([36, -36]);
  expect(told(on(60), DRUM_SILENCE_MS, on(62, 80, 9)).flat()).toEqual([60, 62]);
});

test('a listener gets velocities, releases and the pedal as played', async () => {
  const { play, played } = await connected('Piano');
  play(pedal(100), pedal(127), on(60, 33, 4), off(60, 4), pedal(0));
  expect(played).toEqual(
    [{ pedal: true }, { midi: 60, down: true, velocity: 33 }, { midi: 60, down: false }, { pedal: false }].map(
      (action) => ({ ...action, ageMs: 7 }),
    ),
  );
});

test('unplugging lets go of the keys and the pedal, and differs from having no keyboard', async () => {
  const { midi, play, played, send } = await connected();
  expect(midi.getState().isUnplugged).toBe(false);
  send({ keyboards: ['Piano'] });
  play(pedal(127), on(64));
  send({ keyboards: ['Piano'] });
  expect(played).toHaveLength(2);
  send({ keyboards: [] });
  expect(played.slice(2)).toMatchObject([{ midi: 64, down: false }, { pedal: false }]);
  expect(midi.getState().isUnplugged).toBe(true);
});

test('a transposed keyboard is heard at written pitch, and leaves no key stuck at the change', async () => {
  const { midi, play, played } = await connected('Piano');
  play(on(62));
  midi.transpose(2);
  play(off(62), on(62), off(62), on(110));
  expect(signed(played)).toEqual([62, -62, 60, -60, 108]);
});
