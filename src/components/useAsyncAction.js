import { useRef, useState } from 'react';
import { selectBusiness, useSessionStore } from '../store/session';
import { reportPlanRefusal } from './plan/planRefusals';

/**
 * Wraps an async `action` for a button. `run` ignores a second press while the first is running. A
 * failure goes to `onError` when given, and otherwise becomes `error`. A refusal by the plan opens
 * the Plan screen instead of calling `onError`, and is the `error` until the business upgrades.
 */
export function useAsyncAction(action, { onError } = {}) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);
  const isErrorResolved = useSessionStore(
    state => error?.status === 402 && selectBusiness(state)?.planTier === 'pro',
  );

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      if (actionError.status === 402) {
        setError(actionError);
        reportPlanRefusal(actionError);
      } else {
        (onError ?? setError)(actionError);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning, error: isErrorResolved ? null : error };
}
