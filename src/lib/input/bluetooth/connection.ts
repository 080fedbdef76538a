import { BLUETOOTH_MS, BLUETOOTH_SUBSCRIBE_TRIES } from '../../../constants/input';
import { PacketReader } from './packets';
import { PairingError, type Radio } from './radio';
import { SenderClock } from './senderClock';

/** `searching` keeps trying by itself. `unpaired` and `failed` have given up, or the user would be asked for ever. */
export type ConnectionStatus = 'connecting' | 'connected' | 'searching' | 'unpaired' | 'failed';

interface Listener {
  now(): number;
  onStatus(status: ConnectionStatus): void;
  onMessage(message: number[], ageMs: number): void;
}

/** Keeps one keyboard connected, until the returned function is called. */
export function keepConnected(radio: Radio, id: string, { now, onStatus, onMessage }: Listener): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unwatch: (() => void) | undefined;
  /** The try in progress. Whatever an earlier one still answers is ignored. */
  let current: object | undefined;
  let failedSubscriptions = 0;

  function hangUp() {
    clearTimeout(timer);
    unwatch?.();
    if (current) radio.disconnect(id);
    current = unwatch = undefined;
  }

  function after(ms: number, task: () => void) {
    clearTimeout(timer);
    timer = setTimeout(task, ms);
  }

  function receiver() {
    const [reader, clock] = [new PacketReader(), new SenderClock()];
    return (packet: number[]) => {
      const messages = reader.read(packet);
      const timestamps = messages.map(({ timestamp }) => timestamp);
      const ages = clock.agesOf(timestamps, now());
      messages.forEach(({ message }, at) => onMessage(message, ages[at] ?? 0));
    };
  }

  async function attempt() {
    const own = (current = {});
    let isSubscribing = false;
    function fail(error?: unknown) {
      if (current !== own) return;
      hangUp();
      if (error instanceof PairingError) return onStatus('unpaired');
      if (isSubscribing && ++failedSubscriptions >= BLUETOOTH_SUBSCRIBE_TRIES) return onStatus('failed');
      after(BLUETOOTH_MS.retry, attempt);
      onStatus('searching');
    }

    try {
      after(BLUETOOTH_MS.connect, fail);
      await radio.connect(id);
      if (current !== own) return;
      isSubscribing = true;
      unwatch = radio.watch(id, receiver(), fail);
      after(BLUETOOTH_MS.subscribe, fail);
      await radio.subscribe(id);
      if (current !== own) return;
      clearTimeout(timer);
      [isSubscribing, failedSubscriptions] = [false, 0];
      onStatus('connected');
    } catch (error) {
      fail(error);
    }
  }

  onStatus('connecting');
  void attempt();
  return hangUp;
}
