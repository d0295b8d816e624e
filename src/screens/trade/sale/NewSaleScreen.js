import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CounterpartyBar } from '../../../components/counterparties/CounterpartyBar';
import { Screen } from '../../../components/layout/Screen';
import { hideToast, showToast } from '../../../components/overlays/Toast';
import { usePrintOnSave } from '../../../components/receipts/printOnSave';
import { useAsyncAction } from '../../../components/useAsyncAction';
import {
  formatCounterpartyName,
  joinCaption,
} from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import { DepositCard } from '../editor/DepositCard';
import { DiscountCard } from '../editor/DiscountCard';
import { EditorContent } from '../editor/EditorContent';
import { EditorFooter } from '../editor/EditorFooter';
import { useEditorProductsQuery } from '../editor/editorQueries';
import { pickCounterparty } from '../editor/OrderCounterpartySheet';
import { calculateDraftFigures } from '../editor/orderDraft';
import { SourceOrderLoader } from '../editor/SourceOrderLoader';
import { useDraftDiscardGuard } from '../editor/useOrderDraft';
import { showSavedOrder } from '../orderForms';
import { HeldDrafts } from './HeldDrafts';
import { SaleHeader } from './SaleHeader';
import { submitSale, submitSaleReplacement } from './submitSale';
import { useSaleDraft } from './useSaleDraft';

/** The methods whose payments travel with a queued sale. */
const PAID_NOW_METHODS = ['cash', 'wechat', 'alipay'];

function SaleForm({ title, initialDraft, replacedOrder, sourceNotice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const printSavedSale = usePrintOnSave();
  const editor = useSaleDraft({ initialDraft, replacedOrder });
  const { draft, customer } = editor;
  const productsQuery = useEditorProductsQuery(draft);
  const products = productsQuery.data ?? [];
  const isPrefilled = draft.id === initialDraft?.id;
  const pickCustomer = () => pickCounterparty(editor);

  function announceSale({ isSynced }) {
    const { changeCents } = calculateDraftFigures(draft);
    const savedText = isSynced ? t('sale.saved') : t('sync.savedOnPhone');
    showToast(
      joinCaption(
        replacedOrder ? t('sale.corrected') : savedText,
        changeCents > 0 &&
          t('sale.changeAmount', { amount: formatAmount(changeCents) }),
      ),
      { label: t('sale.next'), onPress: () => navigation.navigate('NewSale') },
    );
  }

  async function saveSale() {
    const result = await (replacedOrder
      ? submitSaleReplacement(draft, replacedOrder)
      : submitSale(draft, { products, customer }));
    if (result) {
      editor.closeDraft();
      announceSale(result);
      showSavedOrder(navigation, draft.id);
      printSavedSale(draft.id);
    }
  }

  const submission = useAsyncAction(
    draft.counterparty ? saveSale : pickCustomer,
  );
  useDraftDiscardGuard(editor, submission);

  return (
    <Screen>
      <SaleHeader
        title={title}
        occurredAt={draft.occurredAt}
        updateDraft={editor.updateDraft}
        canHold={editor.canHold}
        hasMenu={!replacedOrder}
        isSaving={submission.isRunning}
        onHold={editor.openDraft}
        onDiscard={editor.resetDraft}
      />
      <CounterpartyBar
        name={
          draft.counterparty
            ? formatCounterpartyName(draft.counterparty)
            : t('sale.chooseCustomer')
        }
        note={
          customer.receivableCents > 0 &&
          t('sale.owes', { amount: formatAmount(customer.receivableCents) })
        }
        onChange={pickCustomer}
      />
      <EditorContent
        editor={editor}
        productsQuery={productsQuery}
        isPrefilled={isPrefilled}
        notice={
          <>
            <HeldDrafts editor={editor} isDisabled={submission.isRunning} />
            {isPrefilled && sourceNotice}
          </>
        }
      >
        <DepositCard
          direction={editor.direction}
          deposits={draft.deposits}
          updateDraft={editor.updateDraft}
        />
        <DiscountCard editor={editor} />
      </EditorContent>
      <EditorFooter
        editor={editor}
        methods={PAID_NOW_METHODS}
        submitLabel={replacedOrder ? t('sale.saveCorrection') : t('sale.save')}
        submission={submission}
      />
    </Screen>
  );
}

/**
 * A `counterpartyId` param preselects the customer. With a `recordId` param, it edits that rejected
 * sale from the offline queue. See `SourceOrderLoader` for the other params.
 */
export function NewSaleScreen() {
  const { t } = useTranslation();
  // The previous sale's "Next sale" action would replace this screen's params.
  useEffect(() => hideToast(), []);
  return <SourceOrderLoader Form={SaleForm} title={t('sale.title')} />;
}
