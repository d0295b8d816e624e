import { useTranslation } from 'react-i18next';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { showToast } from '../../../components/overlays/Toast';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { findQueueItem } from '../../../store/offlineQueue';
import { formatCounterpartyName } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import { DateButton } from '../editor/DateButton';
import { DiscountCard } from '../editor/DiscountCard';
import { EditorContent } from '../editor/EditorContent';
import { EditorFooter } from '../editor/EditorFooter';
import {
  useEditorCounterpartiesQuery,
  useEditorProductsQuery,
} from '../editor/editorQueries';
import { pickCounterparty } from '../editor/OrderCounterpartySheet';
import { useDraftDiscardGuard, useOrderDraft } from '../editor/useOrderDraft';
import { buildSaleRequest, createDraftFromQueueItem } from './saleRequest';
import { submitSale } from './submitSale';

/** The methods whose payments travel with a queued sale. */
const PAID_NOW_METHODS = ['cash', 'wechat', 'alipay'];

/**
 * A `counterpartyId` param preselects the customer. With a `recordId` param, it edits that rejected
 * sale from the offline queue.
 */
export function NewSaleScreen({ navigation, route }) {
  const { t } = useTranslation();
  const counterparties = useEditorCounterpartiesQuery().data ?? [];
  const queueItem = findQueueItem(route.params?.recordId);
  const editor = useOrderDraft(
    'sale',
    queueItem && createDraftFromQueueItem(queueItem),
    counterparties.find(({ id }) => id === route.params?.counterpartyId),
  );
  const { draft } = editor;
  const products = useEditorProductsQuery(draft).data ?? [];
  // A sale that is paid in full needs no named customer.
  const counterparty =
    draft.counterparty ??
    (PAID_NOW_METHODS.includes(draft.paymentMode)
      ? counterparties.find(({ isWalkIn }) => isWalkIn)
      : null);
  const receivableCents = counterparties.find(
    ({ id, isWalkIn }) => id === counterparty?.id && !isWalkIn,
  )?.receivableCents;
  const pickCustomer = () => pickCounterparty(editor);

  async function saveSale() {
    const result = await submitSale(
      buildSaleRequest({ ...draft, counterparty }),
      new Map(products.map(product => [product.id, product])),
    );
    if (result) {
      editor.closeDraft();
      showToast(result.isSynced ? t('sale.saved') : t('sync.savedOnPhone'), {
        label: t('sale.next'),
        onPress: () => navigation.navigate('NewSale'),
      });
      // Resetting keeps a run of sales from stacking one detail screen on another.
      navigation.reset({
        routes: [
          navigation.getState().routes[0],
          { name: 'OrderDetail', params: { orderId: draft.id } },
        ],
      });
    }
  }

  const submission = useAsyncAction(counterparty ? saveSale : pickCustomer);
  useDraftDiscardGuard(editor, submission);

  return (
    <Screen>
      <StackHeader title={t('sale.title')}>
        <DateButton editor={editor} />
      </StackHeader>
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
      <EditorContent editor={editor}>
        <DiscountCard editor={editor} />
      </EditorContent>
      <EditorFooter
        editor={editor}
        methods={PAID_NOW_METHODS}
        submitLabel={t('sale.save')}
        submission={submission}
      />
    </Screen>
  );
}
