import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { confirmDiscard } from '../../../components/forms/useDiscardGuard';
import { useQueueItems } from '../../../store/offlineQueue';
import { createDraftStorage } from '../../../store/orderDrafts';
import { createEmptyDraft, pickCounterpartyFields } from './orderDraft';

/**
 * The state of an order form, restored from the device and stored on every change. `queuedDraft`
 * is a sale from the offline queue; editing it leaves the stored draft as it is. A restored draft
 * keeps its own counterparty instead of `initialCounterparty`.
 */
export function useOrderDraft(
  direction,
  queuedDraft,
  initialCounterparty = null,
) {
  const [storage] = useState(() =>
    queuedDraft ? null : createDraftStorage(direction),
  );
  const [draft, setDraft] = useState(
    () =>
      queuedDraft ?? {
        ...createEmptyDraft(),
        counterparty:
          initialCounterparty && pickCounterpartyFields(initialCounterparty),
      },
  );
  const [status, setStatus] = useState(storage ? 'loading' : 'new');
  const [storageError, setStorageError] = useState(null);
  const isClosedRef = useRef(false);
  const isQueued = useQueueItems(item => item.id === draft.id).length > 0;
  const isLoading = status === 'loading';

  useEffect(() => {
    storage
      ?.readDraft()
      .catch(setStorageError)
      .then(storedDraft => {
        setDraft(current => storedDraft ?? current);
        setStatus(storedDraft ? 'restored' : 'new');
      });
  }, [storage]);

  useEffect(() => {
    if (storage && !isLoading && !isClosedRef.current) {
      const write =
        draft.lines.length > 0 && !isQueued
          ? storage.writeDraft(draft)
          : storage.removeDraft();
      write.then(() => setStorageError(null), setStorageError);
    }
  }, [storage, draft, isLoading, isQueued]);

  return {
    direction,
    draft,
    isLoading,
    wasRestored: status === 'restored',
    storageError,
    updateDraft: changes => setDraft(current => ({ ...current, ...changes })),
    async resetDraft() {
      if (await confirmDiscard()) {
        setDraft(createEmptyDraft());
        setStatus('new');
      }
    },
    /** Removes the stored draft, once it has been saved or discarded. */
    closeDraft() {
      isClosedRef.current = true;
      storage?.removeDraft().catch(setStorageError);
    },
  };
}

/** Asks before the user leaves a draft that has lines, and removes it when the user agrees. */
export function useDraftDiscardGuard({ draft, closeDraft }, submission) {
  const navigation = useNavigation();
  usePreventRemove(
    draft.lines.length > 0 && !submission.isRunning,
    async ({ data }) => {
      if (await confirmDiscard()) {
        closeDraft();
        navigation.dispatch(data.action);
      }
    },
  );
}
