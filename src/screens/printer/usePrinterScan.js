import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

const SCAN_DURATION_MS = 10_000;

/** Scans for SCAN_DURATION_MS from mounting, and again after each `restartScan`. */
export function usePrinterScan() {
  const { printer } = useServices();
  // Each new `request` object starts a scan, and null stops it.
  const [request, setRequest] = useState({});
  const [devices, setDevices] = useState([]);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    let isCancelled = false;
    let timeout;

    function addDevice(device) {
      setDevices(knownDevices =>
        knownDevices.some(({ id }) => id === device.id)
          ? knownDevices
          : [...knownDevices, device],
      );
    }

    async function startScan() {
      await request.prepare?.();
      const stopScan = await printer.startScan(addDevice);
      if (!isCancelled) {
        timeout = setTimeout(() => setRequest(null), SCAN_DURATION_MS);
      }
      return stopScan;
    }

    const scanPromise = startScan().catch(scanError => {
      setError(scanError);
      setRequest(null);
    });
    return () => {
      isCancelled = true;
      clearTimeout(timeout);
      scanPromise.then(stopScan => stopScan?.());
    };
  }, [printer, request]);

  return {
    devices,
    error,
    isScanning: request !== null,
    stopScan: () => setRequest(null),
    /** The optional `prepare` is awaited first. */
    restartScan(prepare) {
      setDevices([]);
      setError(null);
      setRequest({ prepare });
    },
  };
}
