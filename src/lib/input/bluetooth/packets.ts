/**
 * Reads Bluetooth MIDI packets. A packet starts with the top 6 bits of a 13-bit timestamp, and a byte with its low
 * 7 bits precedes every status byte. Both have their top bit set, so only position tells a timestamp from a status.
 */
export interface TimedMessage {
  message: number[];
  /** Milliseconds on the keyboard's clock, which wraps at `TIMESTAMP_PERIOD`. */
  timestamp: number;
}

export const TIMESTAMP_PERIOD = 8192;
const SYSTEM = { exclusive: 0xf0, endOfExclusive: 0xf7, realTime: 0xf8 };

/** Of a message with this status, in bytes. */
function lengthOf(status: number): number {
  if (status >= SYSTEM.exclusive) return [1, 2, 3, 2][status - SYSTEM.exclusive] ?? 1;
  return status >= 0xc0 && status < 0xe0 ? 2 : 3;
}

/** One for each connection, since SysEx runs on from packet to packet. SysEx is skipped. */
export class PacketReader {
  /** Over Bluetooth, system messages do not cancel it. The end of a packet should, but keyboards rely on it anyway. */
  private runningStatus?: number;
  private inSysEx = false;

  read([header = 0, ...bytes]: readonly number[]): TimedMessage[] {
    if (header < 0x80) return [];
    const messages: TimedMessage[] = [];
    let high = header & 0x3f;
    let low: number | undefined;
    let afterTimestamp = false;
    let message: number[] = [];
    const finish = (whole: number[]) =>
      messages.push({ message: whole, timestamp: ((high << 7) | (low ?? 0)) % TIMESTAMP_PERIOD });

    for (const byte of bytes) {
      afterTimestamp = byte >= 0x80 && !afterTimestamp;
      if (afterTimestamp) {
        if ((byte & 0x7f) < (low ?? 0)) high++;
        low = byte & 0x7f;
      } else if (byte >= SYSTEM.realTime) {
        finish([byte]);
      } else if (byte >= 0x80) {
        this.inSysEx = byte === SYSTEM.exclusive;
        if (byte < SYSTEM.exclusive) this.runningStatus = byte;
        message = this.inSysEx || byte === SYSTEM.endOfExclusive ? [] : [byte];
      } else if (message.length > 0) {
        message.push(byte);
      } else if (!this.inSysEx && low !== undefined && this.runningStatus) {
        message = [this.runningStatus, byte];
      }
      if (message[0] && message.length === lengthOf(message[0])) finish(message.splice(0));
    }
    return messages;
  }
}
