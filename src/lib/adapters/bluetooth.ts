import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { BleScanMode, BleState, ConnectionPriority, type Peripheral } from 'react-native-ble-manager';
import { ANDROID_WITHOUT_LOCATION, BLE_MIDI } from '../../constants/input';
import { PairingError, type Radio } from '../input/bluetooth/radio';

const { service, characteristic } = BLE_MIDI;
const LARGEST_MTU = 517;
/** Insufficient authentication, authorisation, key size and encryption, and Android's own failed authentication. */
const ATT_PAIRING_CODES = [5, 8, 12, 15, 137];
/** iOS: the keyboard has removed its pairing, or encryption timed out. */
const IOS_PAIRING_CODES = [14, 15];

const ignore = () => undefined;

/** Android rejects with text that ends in a status, and iOS with an error's domain and code. */
function isPairingFailure(error: unknown): boolean {
  if (typeof error === 'string') return ATT_PAIRING_CODES.includes(Number(/status=(\d+)/.exec(error)?.[1]));
  const { domain, code } = Object(error) as { domain?: string; code?: number };
  const codes = domain === 'CBATTErrorDomain' ? ATT_PAIRING_CODES : domain === 'CBErrorDomain' ? IOS_PAIRING_CODES : [];
  return codes.includes(Number(code));
}

function rethrow(error: unknown): never {
  throw isPairingFailure(error) ? new PairingError() : error;
}

/** The library's calls do not check Android's permissions, and some would throw natively without them. */
async function isAllowedOnAndroid(mayAsk: boolean): Promise<boolean> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed =
    Number(Platform.Version) >= ANDROID_WITHOUT_LOCATION ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  if (mayAsk) await PermissionsAndroid.requestMultiple(needed);
  return (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
}

/** iOS has no state until the user has answered its permission prompt. Checking makes the library send the state. */
const knownState = () =>
  new Promise<BleState>((resolve) => {
    const subscription = BleManager.onDidUpdateState(({ state }) => {
      if (state === BleState.Unknown) return;
      subscription.remove();
      resolve(state);
    });
    void BleManager.checkState();
  });

export function openRadio(): Radio {
  const isAndroid = Platform.OS === 'android';
  let started: Promise<boolean> | undefined;
  let power: { remove(): void } | undefined;
  return {
    async start(mayAsk, onPower) {
      if (isAndroid && !(await isAllowedOnAndroid(mayAsk))) return 'refused';
      // On iOS each start makes a new central manager, which knows no connection. The first one asks for permission.
      started ??= BleManager.start({ showAlert: false }).then(
        () => true,
        () => false,
      );
      if (!(await started)) return 'unsupported';
      power?.remove();
      power = BleManager.onDidUpdateState(({ state }) => onPower(state === BleState.On));
      const state = await knownState();
      return state === BleState.Unauthorized ? 'refused' : state === BleState.Unsupported ? 'unsupported' : undefined;
    },

    scan(onFound) {
      const found = ({ id, name, advertising }: Partial<Peripheral> & { id: string }) =>
        onFound({ id, name: advertising?.localName ?? name ?? '' });
      const subscription = BleManager.onDiscoverPeripheral(found);
      BleManager.scan({ serviceUUIDs: [service], scanMode: BleScanMode.LowLatency }).catch(ignore);
      // A keyboard that another app has connected does not advertise. On iOS the first call only registers it, and
      // the second returns it. Android ignores the service, and would list watches too.
      const connected = () => BleManager.getConnectedPeripherals([service]);
      if (!isAndroid)
        connected()
          .then(connected)
          .then((all) => all.forEach(found), ignore);
      return () => {
        subscription.remove();
        BleManager.stopScan().catch(ignore);
      };
    },

    connect: (id) => BleManager.connect(id).catch(rethrow),

    async subscribe(id) {
      await BleManager.retrieveServices(id, [service]).catch(rethrow);
      // The specification has a read first, which starts any pairing. Some keyboards allow no read, and work anyway.
      await BleManager.read(id, service, characteristic).catch((error) => isPairingFailure(error) && rethrow(error));
      await BleManager.startNotification(id, service, characteristic).catch(rethrow);
      if (!isAndroid) return;
      // iOS negotiates these by itself. Without them notes only come later, so their answers are not awaited.
      BleManager.requestConnectionPriority(id, ConnectionPriority.high).catch(ignore);
      BleManager.requestMTU(id, LARGEST_MTU).catch(ignore);
    },

    watch(id, onPacket, onDrop) {
      const subscriptions = [
        BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
          if (peripheral === id) onPacket(value);
        }),
        BleManager.onDisconnectPeripheral(({ peripheral }) => {
          if (peripheral === id) onDrop();
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    disconnect: (id) => void BleManager.disconnect(id).catch(ignore),
  };
}
