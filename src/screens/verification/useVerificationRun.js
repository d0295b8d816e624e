import { DAY_MS } from '@dawnstall/domain/dates';
import { useEffect, useState } from 'react';
import { verifyNextBatch } from '../../api/chain';
import { getChainStorage } from '../../store/chainState';
import { useBusiness } from '../../store/session';

const MAX_LISTED_FINDINGS = 50;
const EMPTY_RUN = {
  findings: [],
  findingCount: 0,
  recordCount: 0,
  sequenceNumber: 0,
  headSequenceNumber: 0,
};

function applyBatch(run, batch) {
  return {
    ...run,
    ...batch,
    findings: [...run.findings, ...batch.findings].slice(
      0,
      MAX_LISTED_FINDINGS,
    ),
    findingCount: run.findingCount + batch.findings.length,
    recordCount: run.recordCount + batch.recordCount,
  };
}

/** Continues the stored run, unless it started more than a day ago, until it ends or is aborted. */
async function executeRun(businessId, { signal, onProgress }) {
  const storage = getChainStorage('run', businessId);
  const storedRun = await storage.read();
  let run =
    storedRun?.startedAtMs > Date.now() - DAY_MS
      ? storedRun
      : { ...EMPTY_RUN, startedAtMs: Date.now() };
  onProgress(run);
  do {
    const batch = await verifyNextBatch(businessId, run.nextCursor);
    if (signal.aborted) {
      return;
    }
    run = applyBatch(run, batch);
    onProgress(run);
    await (run.nextCursor ? storage.write(run) : storage.remove());
  } while (run.nextCursor);
}

/** Verifies all records while mounted. `status` is `running`, `paused` or `finished`. */
export function useVerificationRun() {
  const businessId = useBusiness().id;
  const [run, setRun] = useState(EMPTY_RUN);
  const [{ status, error }, setState] = useState({ status: 'running' });

  useEffect(() => {
    if (status !== 'running') {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    executeRun(businessId, { signal, onProgress: setRun })
      .then(
        () => ({ status: 'finished' }),
        runError => ({ status: 'paused', error: runError }),
      )
      .then(state => !signal.aborted && setState(state));
    return () => controller.abort();
  }, [businessId, status]);

  return {
    ...run,
    status,
    error,
    startRun: () => setState({ status: 'running' }),
    pauseRun: () => setState({ status: 'paused' }),
  };
}
