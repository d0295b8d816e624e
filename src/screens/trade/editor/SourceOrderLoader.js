import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConsignedLotsQuery } from '../../../api/consignments';
import { useOrderQuery } from '../../../api/orders';
import { useProductsQuery } from '../../../api/products';
import { Notice } from '../../../components/Notice';
import { PendingFormScreen } from '../../../components/QueryView';
import { useIsOnline } from '../../../store/connection';
import { formatOrderNumber } from '../../../utils/formatOrders';
import { useKnownLots } from '../useKnownLots';
import {
  addConsignorNames,
  createRepeatDraft,
  createReplacementDraft,
  removeClosedLotLines,
} from './draftSources';

function PrefilledForm({ Form, title, order, isReplacement }) {
  const { t } = useTranslation();
  const isBlocked = !useIsOnline() && isReplacement;
  const products = useProductsQuery().data ?? [];
  const openLots = useConsignedLotsQuery().data ?? [];
  const knownLots = useKnownLots(order);
  const [initialDraft] = useState(() => {
    const source = addConsignorNames(order, knownLots);
    return isReplacement
      ? createReplacementDraft(source)
      : removeClosedLotLines(createRepeatDraft(source, products), {
          products,
          openLots,
        });
  });
  const options = {
    number: formatOrderNumber(order),
    context: order.direction,
  };
  const message = isReplacement
    ? t('sale.correctionHint', options)
    : t('sale.repeatHint', options);
  return (
    <Form
      title={title}
      initialDraft={initialDraft}
      replacedOrder={isReplacement ? order : undefined}
      sourceNotice={
        isBlocked ? (
          <Notice
            tone="warning"
            message={t('sale.correctionNeedsConnection')}
          />
        ) : (
          <>
            <Notice message={message} />
            {initialDraft.lines.length < order.lines.length && (
              <Notice tone="warning" message={t('consignments.linesRemoved')} />
            )}
          </>
        )
      }
    />
  );
}

function OrderLoader({ orderId, ...props }) {
  const query = useOrderQuery(orderId);
  // An order has no data between leaving the queue and its first fetch, and the form must stay open.
  const [order, setOrder] = useState(query.data);
  if (query.data && !order) {
    setOrder(query.data);
  }
  return order ? (
    <PrefilledForm order={order} {...props} />
  ) : (
    <PendingFormScreen title={props.title} query={query} />
  );
}

/**
 * Renders `Form` with `title`. When the route has `copyOrderId` or `replacesOrderId`, it also gets
 * `initialDraft` and `sourceNotice`, and for the latter `replacedOrder`.
 */
export function SourceOrderLoader({ Form, title }) {
  const { t } = useTranslation();
  const { replacesOrderId, copyOrderId } = useRoute().params ?? {};
  const orderId = replacesOrderId ?? copyOrderId;
  return orderId ? (
    <OrderLoader
      Form={Form}
      title={replacesOrderId ? t('sale.correctionTitle') : title}
      orderId={orderId}
      isReplacement={Boolean(replacesOrderId)}
    />
  ) : (
    <Form title={title} />
  );
}
