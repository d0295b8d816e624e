import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../../api/counterparties';
import { useProductsQuery } from '../../../api/products';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { CounterpartyPickerSheet } from '../../../components/counterparties/CounterpartyPickerSheet';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useRecordId } from '../../../components/forms/useForm';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { showToast } from '../../../components/overlays/Toast';
import { QueryView } from '../../../components/QueryView';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { findQueueItem } from '../../../store/offlineQueue';
import { formatCounterpartyName } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import { DiscountCard } from './DiscountCard';
import { LineEditor } from './LineEditor';
import {
  buildSaleRequest,
  calculateDraftFigures,
  createDraftFromQueueItem,
  EMPTY_DRAFT,
  PAID_NOW_METHODS,
} from './orderDraft';
import { SaleFooter } from './SaleFooter';
import { submitSale } from './submitSale';

/** With a `recordId` param, it edits that rejected sale from the offline queue. */
export function NewSaleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const orderId = useRecordId(route.params?.recordId);
  const productsQuery = useProductsQuery();
  const counterparties = useCounterpartiesQuery().data ?? [];
  const [draft, setDraft] = useState(() => {
    const queueItem = findQueueItem(orderId);
    return queueItem ? createDraftFromQueueItem(queueItem) : EMPTY_DRAFT;
  });
  const updateDraft = changes =>
    setDraft(current => ({ ...current, ...changes }));
  const figures = calculateDraftFigures(draft);
  // A sale that is paid in full needs no named customer.
  const counterparty =
    draft.counterparty ??
    (PAID_NOW_METHODS.includes(draft.paymentMode)
      ? counterparties.find(({ isWalkIn }) => isWalkIn)
      : null);
  const receivableCents = counterparties.find(
    ({ id, isWalkIn }) => id === counterparty?.id && !isWalkIn,
  )?.receivableCents;

  async function pickCustomer() {
    const selection = await openOverlay(CounterpartyPickerSheet, {
      title: t('sale.chooseCustomer'),
      addLabel: t('sale.addCustomer'),
    });
    if (selection) {
      updateDraft({ counterparty: selection });
    }
  }

  async function saveSale() {
    const productsById = new Map(
      productsQuery.data.map(product => [product.id, product]),
    );
    const result = await submitSale(
      buildSaleRequest(orderId, { ...draft, counterparty }),
      productsById,
    );
    if (result) {
      showToast(result.isSynced ? t('sale.saved') : t('sync.savedOnPhone'), {
        label: t('sale.next'),
        onPress: () => navigation.navigate('NewSale'),
      });
      // Resetting keeps a run of sales from stacking one detail screen on another.
      navigation.reset({
        routes: [
          navigation.getState().routes[0],
          { name: 'OrderDetail', params: { orderId } },
        ],
      });
    }
  }

  const submission = useAsyncAction(counterparty ? saveSale : pickCustomer);
  useDiscardGuard(draft.lines.length > 0 && !submission.isRunning);

  return (
    <Screen>
      <StackHeader title={t('sale.title')} />
      <CounterpartyBar
        name={
          counterparty
            ? formatCounterpartyName(counterparty)
            : t('sale.chooseCustomer')
        }
        note={
          receivableCents > 0 &&
          t('sale.owes', { amount: formatAmount(receivableCents) })
        }
        onChange={pickCustomer}
      />
      <ScreenContent>
        <QueryView query={productsQuery} isInline>
          {products => (
            <LineEditor
              products={products}
              lines={draft.lines}
              onChange={lines => updateDraft({ lines })}
            />
          )}
        </QueryView>
        {draft.lines.length > 0 && (
          <DiscountCard
            text={draft.discountText}
            errorText={figures.errorText}
            onChange={discountText => updateDraft({ discountText })}
          />
        )}
      </ScreenContent>
      <SaleFooter
        draft={draft}
        figures={figures}
        submission={submission}
        onPaymentChange={updateDraft}
      />
    </Screen>
  );
}
