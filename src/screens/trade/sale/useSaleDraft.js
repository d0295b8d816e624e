import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  calculateAddedDebtCents,
  createPendingOrder,
} from '../../../api/pending/orders';
import { findQueueItem, useQueueItems } from '../../../store/offlineQueue';
import { useBusiness } from '../../../store/session';
import {
  useActiveCrateTypes,
  useEditorCounterpartiesQuery,
} from '../editor/editorQueries';
import {
  calculateDraftFigures,
  createCounterpartyDraft,
  getPaymentMode,
  getReplacedDebtCents,
} from '../editor/orderDraft';
import { useOrderDraft } from '../editor/useOrderDraft';
import { createDraftFromQueueItem } from './saleRequest';

function isPaidInFull(draft) {
  const { totalCents, paidCents } = calculateDraftFigures(draft);
  return getPaymentMode(draft) !== 'credit' && paidCents >= totalCents;
}

/** Returns the part of the balance of `counterpartyId` that the draft's queue item or original adds. */
function useOwnDebtCents(draft, counterpartyId) {
  const [queueItem] = useQueueItems(
    ({ id, body }) => id === draft.id && body.counterpartyId === counterpartyId,
  );
  return queueItem
    ? calculateAddedDebtCents(createPendingOrder(queueItem))
    : getReplacedDebtCents(draft, counterpartyId);
}

/** `useOrderDraft` with the route's params, the walk-in default and the `customer`'s credit figures. */
export function useSaleDraft({ initialDraft, replacedOrder }) {
  const { recordId, counterpartyId } = useRoute().params ?? {};
  const counterparties = useEditorCounterpartiesQuery().data;
  const [options] = useState(() => {
    const queueItem = findQueueItem(recordId);
    return {
      isStored: !queueItem && !replacedOrder,
      initialDraft: queueItem
        ? createDraftFromQueueItem(queueItem)
        : (initialDraft ??
          createCounterpartyDraft(counterparties, counterpartyId)),
    };
  });
  const editor = useOrderDraft('sale', options);
  const { draft } = editor;
  const lendsCrates = useActiveCrateTypes('sale').length > 0;
  // A packaged line takes one more tap, which starting on the walk-in customer and cash makes up for.
  const startsOnWalkIn = useBusiness().usesWeighing || lendsCrates;
  const walkIn = useMemo(
    () => counterparties?.find(({ isWalkIn }) => isWalkIn),
    [counterparties],
  );
  const counterparty =
    draft.counterparty ??
    (startsOnWalkIn || isPaidInFull(draft) ? walkIn : null);
  // Walk-in customers share one balance, which is no single buyer's debt or prepayment.
  const record = useMemo(
    () =>
      counterparties?.find(
        ({ id, isWalkIn }) => id === counterparty?.id && !isWalkIn,
      ),
    [counterparties, counterparty?.id],
  );
  const receivableCents =
    (record?.receivableCents ?? 0) - useOwnDebtCents(draft, record?.id);
  return {
    ...editor,
    draft: {
      ...draft,
      counterparty,
      prepaymentBalanceCents: Math.max(-receivableCents, 0),
    },
    customer: { creditLimitCents: record?.creditLimitCents, receivableCents },
  };
}
