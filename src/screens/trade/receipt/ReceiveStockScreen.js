import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../../api/counterparties';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/overlays/Toast';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useIsOnline } from '../../../store/connection';
import { useBusiness } from '../../../store/session';
import { formatAmount } from '../../../utils/formatNumbers';
import { DateButton } from '../editor/DateButton';
import { DiscountCard } from '../editor/DiscountCard';
import { EditorContent } from '../editor/EditorContent';
import { EditorFooter } from '../editor/EditorFooter';
import { pickCounterparty } from '../editor/OrderCounterpartySheet';
import { NO_SUPPLIER } from '../editor/orderDraft';
import { useDraftDiscardGuard, useOrderDraft } from '../editor/useOrderDraft';
import { submitOwnStock, submitPurchase } from './submitReceipt';
import { TrackingCard } from './TrackingCard';

const PAID_NOW_METHODS = ['cash', 'wechat', 'bank', 'alipay'];

/** Stock without a supplier has no discount or payment, and is always tracked. */
const OWN_STOCK_FIELDS = {
  discountText: '',
  paymentMode: 'credit',
  startTracking: true,
};

/** `useOrderDraft` with the defaults of the business's role. */
function useReceiptDraft() {
  const { role } = useBusiness();
  const editor = useOrderDraft('purchase');
  const counterparty =
    editor.draft.counterparty ?? (role === 'supplier' ? NO_SUPPLIER : null);
  const isOwnStock = counterparty?.id === NO_SUPPLIER.id;
  return {
    ...editor,
    isOwnStock,
    draft: {
      startTracking: role !== 'buyer',
      ...editor.draft,
      counterparty,
      ...(isOwnStock && OWN_STOCK_FIELDS),
    },
  };
}

/** With a `productId` param, it opens that product's keypad. */
export function ReceiveStockScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useReceiptDraft();
  const { draft, isOwnStock } = editor;
  const payableCents = useCounterpartiesQuery().data?.find(
    ({ id }) => id === draft.counterparty?.id,
  )?.payableCents;
  const pickSupplier = () => pickCounterparty(editor);

  async function saveOwnStock() {
    await submitOwnStock(draft);
    editor.closeDraft();
    showToast(t('purchases.received', { count: draft.lines.length }));
    navigation.goBack();
  }

  async function savePurchase() {
    await submitPurchase(draft);
    editor.closeDraft();
    showToast(t('purchases.saved'));
    navigation.replace('OrderDetail', { orderId: draft.id });
  }

  const saveDraft = isOwnStock ? saveOwnStock : savePurchase;
  const submission = useAsyncAction(
    draft.counterparty ? saveDraft : pickSupplier,
  );
  useDraftDiscardGuard(editor, submission);

  return (
    <Screen>
      <StackHeader title={t('purchases.title')}>
        <DateButton editor={editor} />
      </StackHeader>
      <CounterpartyBar
        name={
          isOwnStock
            ? t('purchases.ownStock')
            : (draft.counterparty?.name ?? t('purchases.chooseSupplier'))
        }
        note={
          payableCents > 0 &&
          t('purchases.youOwe', { amount: formatAmount(payableCents) })
        }
        onChange={pickSupplier}
      />
      <EditorContent
        editor={editor}
        notice={
          !isOnline && (
            <Notice tone="warning" message={t('purchases.needsConnection')} />
          )
        }
        initialProductId={route.params?.productId}
        startsTracking={draft.startTracking}
      >
        {!isOwnStock && <DiscountCard editor={editor} />}
        {draft.lines.some(line => line.offInventory) &&
          (isOwnStock ? (
            <Notice message={t('purchases.trackingOn')} />
          ) : (
            <TrackingCard
              value={draft.startTracking}
              onChange={startTracking => editor.updateDraft({ startTracking })}
            />
          ))}
      </EditorContent>
      <EditorFooter
        editor={editor}
        methods={isOwnStock ? [] : PAID_NOW_METHODS}
        submitLabel={
          isOwnStock ? t('purchases.addToStock') : t('purchases.save')
        }
        submission={submission}
      />
    </Screen>
  );
}
