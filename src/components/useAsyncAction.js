import { useRef, useState } from 'react';

/**
 * Wraps an async `action` for a button. `run` ignores a second press while the first is running. A
 * failure goes to `onError` when given, and otherwise becomes `error`.
 */
export function useAsyncAction(action, { onError } = {}) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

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
      (onError ?? setError)(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning, error };
}
