import { chunk, delay, Mutex, noop, withTimeout } from 'es-toolkit';
import { Platform } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';
import { encodePaper } from '../escPos';
import { ServiceError } from '../ServiceError';
import { permissions } from './permissions';

/** The services through which ESC/POS printers take data, in order of preference. */
const PRINTER_PROFILES = [
  { service: '18f0', characteristic: '2af1' },
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    characteristic: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristic: '49535343-8841-43f4-a8d4-ecbe34729bb3',
  },
  { service: 'ff00', characteristic: 'ff02' },
];
const TRANSIENT_STATES = ['unknown', 'resetting', 'turning_on'];
const STATE_ERROR_CODES = {
  unauthorized: 'bluetooth_denied',
  unsupported: 'bluetooth_unsupported',
};
const STATE_POLL_INTERVAL_MS = 100;
// On iOS the state is `unknown` until the user answers the permission prompt.
const STATE_TIMEOUT_MS = 30_000;
// On iOS a connection attempt has no timeout of its own.
const CONNECT_TIMEOUT_MS = 8_000;
const COMMAND_TIMEOUT_MS = 5_000;
const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const MAX_CHUNK_BYTES = 100;
// Writes without a response have no flow control, and disconnecting drops those still buffered.
const CHUNK_INTERVAL_MS = 30;
const FLUSH_DELAY_MS = 500;

const connectionMutex = new Mutex();

async function waitForStableState() {
  const deadlineMs = Date.now() + STATE_TIMEOUT_MS;
  let state = await BleManager.checkState();
  while (TRANSIENT_STATES.includes(state) && Date.now() < deadlineMs) {
    await delay(STATE_POLL_INTERVAL_MS);
    state = await BleManager.checkState();
  }
  return state;
}

/** Starting the manager prompts for permission on iOS, so it happens on first use. */
async function prepareBluetooth() {
  const status = await permissions.requestBluetooth();
  if (status !== 'granted') {
    throw new ServiceError(
      'bluetooth_denied',
      `Bluetooth permission status is ${status}`,
    );
  }
  if (!(await BleManager.isStarted())) {
    await BleManager.start({ showAlert: false });
  }
  const state = await waitForStableState();
  if (state !== 'on') {
    throw new ServiceError(
      STATE_ERROR_CODES[state] ?? 'bluetooth_off',
      `Bluetooth state is ${state}`,
    );
  }
}

async function negotiateChunkSize(printerId) {
  if (Platform.OS === 'ios') {
    return BleManager.getMaximumWriteValueLengthForWithoutResponse(printerId);
  }
  const mtu = await BleManager.requestMTU(
    printerId,
    MAX_CHUNK_BYTES + ATT_HEADER_BYTES,
  ).catch(() => DEFAULT_MTU);
  return mtu - ATT_HEADER_BYTES;
}

function findDataCharacteristic(characteristics) {
  return PRINTER_PROFILES.flatMap(profile =>
    characteristics.filter(
      ({ service, characteristic }) =>
        service.toLowerCase() === profile.service &&
        characteristic.toLowerCase() === profile.characteristic,
    ),
  )[0];
}

async function openConnection(printerId) {
  await BleManager.connect(printerId);
  const { characteristics = [] } = await BleManager.retrieveServices(printerId);
  return {
    printerId,
    target: findDataCharacteristic(characteristics),
    chunkSize: Math.min(await negotiateChunkSize(printerId), MAX_CHUNK_BYTES),
  };
}

/** A printer accepts one connection, so each job releases it for the stall's other phones. */
async function runConnected(printerId, operation) {
  await prepareBluetooth();
  await connectionMutex.acquire();
  try {
    const connection = await withTimeout(
      () => openConnection(printerId),
      CONNECT_TIMEOUT_MS,
    ).catch(cause => {
      throw new ServiceError(
        'printer_unreachable',
        `cannot connect to printerId (${printerId})`,
        cause,
      );
    });
    if (!connection.target) {
      throw new ServiceError(
        'printer_unsupported',
        `printerId (${printerId}) has no known data characteristic`,
      );
    }
    await operation(connection);
  } finally {
    await withTimeout(
      () => BleManager.disconnect(printerId),
      COMMAND_TIMEOUT_MS,
    ).catch(noop);
    connectionMutex.release();
  }
}

async function writeBytes({ printerId, target, chunkSize }, bytes) {
  const { service, characteristic, properties } = target;
  const method = properties.Write ? 'write' : 'writeWithoutResponse';
  for (const data of chunk(bytes, chunkSize)) {
    await withTimeout(
      () =>
        BleManager[method](printerId, service, characteristic, data, chunkSize),
      COMMAND_TIMEOUT_MS,
    ).catch(cause => {
      throw new ServiceError(
        'printer_lost',
        `write to printerId (${printerId}) failed`,
        cause,
      );
    });
    if (!properties.Write) {
      await delay(CHUNK_INTERVAL_MS);
    }
  }
  if (!properties.Write) {
    await delay(FLUSH_DELAY_MS);
  }
}

function createDevice({ id, name, advertising }) {
  const { localName, serviceUUIDs = [] } = advertising ?? {};
  return {
    id,
    name: localName || name,
    isPrinter: serviceUUIDs.some(uuid =>
      PRINTER_PROFILES.some(({ service }) => service === uuid.toLowerCase()),
    ),
  };
}

/**
 * An ESC/POS printer over Bluetooth LE. A failure's `code` is `bluetooth_off`, `bluetooth_denied`,
 * `bluetooth_unsupported`, `printer_unreachable`, `printer_unsupported` or, when part of the paper
 * may have printed, `printer_lost`.
 */
export const printer = {
  /** iOS does not let an app turn Bluetooth on. */
  canEnableBluetooth: Platform.OS === 'android',

  enableBluetooth: () =>
    BleManager.enableBluetooth().catch(cause => {
      throw new ServiceError('bluetooth_off', 'enable request failed', cause);
    }),

  /** Reports each named device as `{ id, name, isPrinter }`. Resolves to the function that stops it. */
  async startScan(onDiscover) {
    await prepareBluetooth();
    // Many printers do not advertise their service, so the scan has no filter.
    const scanPromise = BleManager.scan({ scanMode: BleScanMode.LowLatency });
    const subscription = BleManager.onDiscoverPeripheral(peripheral => {
      const device = createDevice(peripheral);
      if (device.name) {
        onDiscover(device);
      }
    });
    function stopScan() {
      subscription.remove();
      BleManager.stopScan().catch(noop);
    }
    await withTimeout(() => scanPromise, COMMAND_TIMEOUT_MS).catch(cause => {
      stopScan();
      throw new ServiceError('bluetooth_off', 'scan did not start', cause);
    });
    return stopScan;
  },

  /** Connects without printing, to check that the device is a supported printer. */
  checkConnection: printerId => runConnected(printerId, noop),

  /** @param {import('../escPos').PaperLine[]} lines */
  printLines: (printerId, lines) =>
    runConnected(printerId, connection =>
      writeBytes(connection, encodePaper(lines)),
    ),
};
