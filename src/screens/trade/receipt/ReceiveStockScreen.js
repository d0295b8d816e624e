import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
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
import { DepositCard } from '../editor/DepositCard';
import { DiscountCard } from '../editor/DiscountCard';
import { EditorContent } from '../editor/EditorContent';
import { EditorFooter } from '../editor/EditorFooter';
import { useEditorProductsQuery } from '../editor/editorQueries';
import { pickCounterparty } from '../editor/OrderCounterpartySheet';
import {
  createCounterpartyDraft,
  getReplacedDebtCents,
  NO_SUPPLIER,
} from '../editor/orderDraft';
import { SourceOrderLoader } from '../editor/SourceOrderLoader';
import { useDraftDiscardGuard, useOrderDraft } from '../editor/useOrderDraft';
import { showSavedOrder } from '../orderForms';
import { HeldDrafts } from '../sale/HeldDrafts';
import { confirmLines, createAppointmentDraft } from './appointmentDraft';
import { AppointmentCard, CertificateCard } from './ShipmentCards';
import { submitOwnStock, submitPurchase } from './submitReceipt';
import { TrackingCard } from './TrackingCard';

const PAID_NOW_METHODS = ['cash', 'wechat', 'bank', 'alipay'];

/** Stock without a supplier has no discount or payment, and is always tracked. */
const OWN_STOCK_FIELDS = {
  discountText: '',
  roundingStepCents: undefined,
  deposits: [],
  paymentMode: 'credit',
  startTracking: true,
};

/** A supplier receives its own harvest, unless the user or an appointment says otherwise. */
function applyRoleDefaults(draft, role) {
  const counterparty =
    draft.counterparty ??
    (role === 'supplier' && !draft.appointmentId ? NO_SUPPLIER : null);
  return {
    startTracking: role !== 'buyer',
    ...draft,
    counterparty,
    ...(counterparty?.id === NO_SUPPLIER.id && OWN_STOCK_FIELDS),
  };
}

/** `useOrderDraft` with the route's `counterpartyId` and the defaults of the business's role. */
function useReceiptDraft(sourceDraft) {
  const { role } = useBusiness();
  const counterparties = useCounterpartiesQuery().data;
  const { counterpartyId } = useRoute().params ?? {};
  const [initialDraft] = useState(
    () =>
      sourceDraft ?? createCounterpartyDraft(counterparties, counterpartyId),
  );
  // Such a draft is valid only while its order or appointment is unchanged.
  const isStored = !sourceDraft?.replacedOrder && !sourceDraft?.appointmentId;
  const editor = useOrderDraft('purchase', { initialDraft, isStored });
  const draft = applyRoleDefaults(editor.draft, role);
  const supplier = counterparties?.find(
    ({ id }) => id === draft.counterparty?.id,
  );
  const payableCents =
    (supplier?.payableCents ?? 0) - getReplacedDebtCents(draft, supplier?.id);
  return {
    ...editor,
    isStored,
    payableCents,
    isOwnStock: draft.counterparty?.id === NO_SUPPLIER.id,
    draft: { ...draft, prepaymentBalanceCents: Math.max(-payableCents, 0) },
    heldDrafts: editor.heldDrafts.map(heldDraft =>
      applyRoleDefaults(heldDraft, role),
    ),
  };
}

function ReceiptForm({ title, initialDraft, replacedOrder, sourceNotice }) {
  const navigation = useNavigation();
  const route = useRoute();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const editor = useReceiptDraft(initialDraft);
  const { draft, isOwnStock, payableCents } = editor;
  const isPrefilled = draft.id === initialDraft?.id;
  const pickSupplier = () =>
    pickCounterparty(editor, { requiresSupplier: Boolean(replacedOrder) });

  async function saveOwnStock() {
    await submitOwnStock(draft);
    editor.closeDraft();
    showToast(t('purchases.received', { count: draft.lines.length }));
    navigation.goBack();
  }

  async function savePurchase() {
    await submitPurchase(draft, replacedOrder);
    editor.closeDraft();
    if (replacedOrder) {
      showToast(t('sale.corrected'));
      showSavedOrder(navigation, draft.id);
    } else {
      showToast(t('purchases.saved'));
      navigation.replace('OrderDetail', { orderId: draft.id });
    }
  }

  const saveLabel = replacedOrder
    ? t('sale.saveCorrection')
    : t('purchases.save');
  const productsQuery = useEditorProductsQuery(draft);

  function saveDraft() {
    if (draft.lines.some(line => line.unconfirmedField)) {
      return confirmLines(editor, productsQuery.data);
    }
    return isOwnStock ? saveOwnStock() : savePurchase();
  }

  const notice = draft.appointmentId ? (
    <AppointmentCard appointmentId={draft.appointmentId} lines={draft.lines} />
  ) : (
    isPrefilled && sourceNotice
  );
  const submission = useAsyncAction(
    draft.counterparty ? saveDraft : pickSupplier,
  );
  useDraftDiscardGuard(editor, submission);

  return (
    <Screen>
      <StackHeader title={title}>
        <DateButton
          occurredAt={draft.occurredAt}
          updateDraft={editor.updateDraft}
        />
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
        productsQuery={productsQuery}
        notice={
          <>
            <HeldDrafts editor={editor} isDisabled={submission.isRunning} />
            {isOnline || replacedOrder ? (
              notice
            ) : (
              <Notice
                tone="warning"
                message={t('purchases.needsConnection', {
                  context: editor.isStored ? undefined : 'unstored',
                })}
              />
            )}
          </>
        }
        isPrefilled={isPrefilled}
        initialProductId={route.params?.productId}
        startsTracking={draft.startTracking}
      >
        {!draft.appointmentId && <CertificateCard editor={editor} />}
        <DepositCard
          direction={editor.direction}
          deposits={draft.deposits}
          updateDraft={editor.updateDraft}
        />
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
        submitLabel={isOwnStock ? t('purchases.addToStock') : saveLabel}
        submission={submission}
      />
    </Screen>
  );
}

/**
 * With a `productId` param, it opens that product's keypad, and `titleKey` replaces its title. See
 * `createAppointmentDraft` and `SourceOrderLoader` for the others.
 */
export function ReceiveStockScreen({ route: { params } }) {
  const { t } = useTranslation();
  const title = t(params?.titleKey ?? 'purchases.title');
  const [appointmentDraft] = useState(
    () => params?.appointmentId && createAppointmentDraft(params),
  );
  return appointmentDraft ? (
    <ReceiptForm title={title} initialDraft={appointmentDraft} />
  ) : (
    <SourceOrderLoader Form={ReceiptForm} title={title} />
  );
}
