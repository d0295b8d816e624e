import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { shareDownload } from '../../api/downloads';
import { useServices } from '../../services/ServicesContext';
import { showError } from '../overlays/Dialog';
import { useAsyncAction } from '../useAsyncAction';

/**
 * `run({ path, params })` downloads a file and opens the share sheet, or shows why it could not.
 * `fraction` is the progress from 0 to 1. `cancel` and unmounting end the download.
 */
export function useShareDownload() {
  const { files } = useServices();
  const controllerRef = useRef(null);
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const { run, isRunning } = useAsyncAction(
    request => {
      controllerRef.current = new AbortController();
      setFraction(0);
      return shareDownload(files, request, {
        signal: controllerRef.current.signal,
        onProgress: setFraction,
      });
    },
    { onError: error => showError(error, t('exports.downloadFailed')) },
  );
  return {
    run,
    isRunning,
    fraction,
    cancel: () => controllerRef.current?.abort(),
  };
}
