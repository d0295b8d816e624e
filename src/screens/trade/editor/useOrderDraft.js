import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { confirmDiscard } from '../../../components/forms/useDiscardGuard';
import { showError } from '../../../components/overlays/Dialog';
import { useQueueItems } from '../../../store/offlineQueue';
import { createDraftStorage } from '../../../store/orderDrafts';
import { createEmptyDraft } from './orderDraft';

/** Makes `nextDraft` the open draft, and holds the one that was open if it has lines. */
function switchDraft({ draft, heldDrafts }, nextDraft) {
  const otherDrafts = heldDrafts.filter(({ id }) => id !== nextDraft.id);
  return {
    status: 'new',
    draft: nextDraft,
    heldDrafts:
      draft?.lines.length > 0 && draft.id !== nextDraft.id
        ? [...otherDrafts, { heldAt: new Date().toISOString(), ...draft }]
        : otherDrafts,
  };
}

/**
 * The state of an order form. With `isStored` it is restored from the device and stored on every
 * change. With an `initialDraft`, which has a counterparty, the restored draft is held instead.
 */
export function useOrderDraft(direction, { initialDraft, isStored }) {
  const [storage] = useState(() =>
    isStored ? createDraftStorage(direction) : null,
  );
  const [{ status, draft, heldDrafts }, setState] = useState(() => ({
    status: storage ? 'loading' : 'new',
    draft: initialDraft ?? createEmptyDraft(),
    heldDrafts: [],
  }));
  const [storageError, setStorageError] = useState(null);
  const isClosedRef = useRef(false);
  const isQueued = useQueueItems(item => item.id === draft.id).length > 0;
  const isLoading = status === 'loading';

  useEffect(() => {
    storage
      ?.readDrafts()
      .catch(setStorageError)
      .then((stored = { heldDrafts: [] }) =>
        setState(current =>
          stored.draft && !current.draft.counterparty
            ? { ...stored, status: 'restored' }
            : switchDraft(stored, current.draft),
        ),
      );
  }, [storage]);

  // Setting an unchanged state can still render the form once more.
  const clearStorageError = useEffectEvent(() => {
    if (storageError) {
      setStorageError(null);
    }
  });
  useEffect(() => {
    if (storage && !isLoading && !isClosedRef.current) {
      storage
        .writeDrafts(
          draft.lines.length > 0 && !isQueued ? draft : null,
          heldDrafts,
        )
        .then(() => clearStorageError(), setStorageError);
    }
  }, [storage, draft, heldDrafts, isLoading, isQueued]);

  /** `changes` is an object, or a function that creates one from the current draft. */
  const updateDraft = useCallback(
    changes =>
      setState(current => ({
        ...current,
        draft: {
          ...current.draft,
          ...(typeof changes === 'function' ? changes(current.draft) : changes),
        },
      })),
    [],
  );

  return {
    direction,
    draft,
    heldDrafts,
    canHold: Boolean(storage) && !isLoading && draft.lines.length > 0,
    isLoading,
    wasRestored: status === 'restored',
    storageError,
    updateDraft,
    /** Holds the open draft, and opens `nextDraft` or an empty one. A draft that cannot be stored stays open. */
    async openDraft(nextDraft = createEmptyDraft()) {
      try {
        if (draft.lines.length > 0) {
          await storage.writeDrafts(draft, heldDrafts);
        }
        setState(current => switchDraft(current, nextDraft));
      } catch (error) {
        showError(error);
      }
    },
    async resetDraft() {
      if (await confirmDiscard()) {
        setState({ status: 'new', draft: createEmptyDraft(), heldDrafts });
      }
    },
    /** Removes the stored draft, once it has been saved or discarded. */
    closeDraft() {
      isClosedRef.current = true;
      storage?.writeDrafts(null, heldDrafts).catch(setStorageError);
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
