import fc from 'fast-check';
import { PacketReader } from './packets';
import { SenderClock } from './senderClock';

const bytes = (hex) => hex.split(' ').map((byte) => parseInt(byte, 16));
function read(...packets) {
  const reader = new PacketReader();
  return packets
    .flatMap((packet) => reader.read(bytes(packet)))
    .map(({ message, timestamp }) => `${timestamp}: ${message.map((byte) => byte.toString(16)).join(' ')}`);
}

test.each([
  ['one message', ['81 82 90 3c 40'], ['130: 90 3c 40']],
  ['several, of different lengths', ['80 81 c0 5 82 90 3c 40'], ['1: c0 5', '2: 90 3c 40']],
  [
    'running status, with and without a timestamp',
    ['80 81 90 3c 40 3e 41 85 40 42'],
    ['1: 90 3c 40', '1: 90 3e 41', '5: 90 40 42'],
  ],
  [
    'system messages within running status',
    ['80 81 90 3c 40 82 f8 83 f2 1 2 84 3e 41'],
    ['1: 90 3c 40', '2: f8', '3: f2 1 2', '4: 90 3e 41'],
  ],
  ['timestamps that look like statuses', ['80 f0 90 3c 40 f7 3e 41'], ['112: 90 3c 40', '119: 90 3e 41']],
  ['a timestamp that wraps', ['bf ff 90 3c 40 81 3e 41'], ['8191: 90 3c 40', '1: 90 3e 41']],
  [
    'SysEx over three packets, with a clock inside',
    ['80 81 90 3c 40 82 f0 41 10', '80 3c 40 83 f8 3e 41', '80 7 84 f7 85 80 3c 0'],
    ['1: 90 3c 40', '3: f8', '5: 80 3c 0'],
  ],
  ['SysEx whose end was lost', ['80 81 f0 41 10', '80 85 90 3c 40'], ['5: 90 3c 40']],
  ['the rest of SysEx whose start was lost', ['80 81 90 3c 40', '80 3e 41 82 f7'], ['1: 90 3c 40']],
  ['a message cut short, and packets with no header', ['80 81 90 3c', '10 81 90 3c 40', '80'], []],
])('%s', (_, packets, messages) => expect(read(...packets)).toEqual(messages));

test('after any bytes, the next sound packet is read, and no message is malformed', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.integer({ min: 0, max: 255 }))), (packets) => {
      const reader = new PacketReader();
      for (const { message } of packets.flatMap((packet) => reader.read(packet))) {
        expect(message.map((byte) => byte >= 0x80)).toEqual([true, false, false].slice(0, message.length));
      }
      expect(reader.read(bytes('80 81 90 3c 40'))).toEqual([{ message: [0x90, 60, 64], timestamp: 1 }]);
    }),
    { seed: 24 },
  );
});

describe('the times of notes', () => {
  const playedAt = (arrivals, timestampOf) => {
    const clock = new SenderClock();
    return arrivals.map(([ms, delayMs]) => ms + delayMs - clock.agesOf([timestampOf(ms)], ms + delayMs)[0]);
  };

  test.each([0.9998, 1.0002])('survive bursts, pauses, wraps and a clock that runs at %d', (rate) => {
    const delays = [0, 45, 30, 15, 0, 140, 20];
    const notes = Array.from({ length: 5000 }, (_, at) => [125 * at + 20_000 * Math.floor(at / 700), delays[at % 7]]);
    const times = playedAt(notes, (ms) => Math.round(5000 + ms * rate) % 8192);
    expect(Math.max(...times.map((ms, at) => Math.abs(ms - notes[at][0])))).toBeLessThan(3);
  });

  test('are their arrival when a keyboard sends no timestamps', () => {
    expect(
      playedAt(
        [0, 200, 400, 9000].map((ms) => [ms, 0]),
        () => 0,
      ),
    ).toEqual([0, 200, 400, 9000]);
  });

  test('are kept apart within a packet', () => {
    expect(new SenderClock().agesOf([8185, 8190, 3], 1000)).toEqual([10, 5, 0]);
  });
});
