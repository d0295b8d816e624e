import { MAX_LISTED_OPEN_ORDERS } from '@dawnstall/domain/credit';
import { moveInstantToDate } from '@dawnstall/domain/dates';
import { MONEY_DECIMAL_PLACES } from '@dawnstall/domain/money';
import { useNavigation } from '@react-navigation/native';
import { keyBy, xor } from 'es-toolkit';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { createRepayment } from '../../api/repayments';
import { TextButton } from '../../components/Button';
import { Chip } from '../../components/Chips';
import { pickDate } from '../../components/forms/DateField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useRecordId } from '../../components/forms/useForm';
import { Keypad } from '../../components/keypad/Keypad';
import { KeypadField } from '../../components/keypad/KeypadField';
import { applyKey } from '../../components/keypad/useKeypadFields';
import { Footer } from '../../components/layout/Screen';
import { CardList, ListToolbar } from '../../components/lists/CardList';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/overlays/Toast';
import { Column, Row } from '../../components/Stack';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useIsOnline } from '../../store/connection';
import { useBusiness, useCapability, useToday } from '../../store/session';
import { formatRelativeDate } from '../../utils/formatDates';
import { formatAmount } from '../../utils/formatNumbers';
import { OpenItemRow } from './OpenItemRow';
import { RepaymentFooter } from './RepaymentFooter';
import { RepaymentOptions } from './RepaymentOptions';
import { useRepaymentDraft } from './useRepaymentDraft';

function DateChip({ draft }) {
  const business = useBusiness();
  const today = useToday();
  const value = draft.businessDate ?? today;
  const label = formatRelativeDate(value, today);

  async function changeDate() {
    const businessDate = await pickDate({
      title: t('common.date'),
      value,
      maxDate: today,
    });
    if (businessDate) {
      const now = new Date().toISOString();
      draft.update({
        businessDate,
        occurredAt: moveInstantToDate(now, businessDate, business),
      });
    }
  }

  return (
    <Chip
      label={label}
      aria-label={`${t('common.date')}: ${label}`}
      icon={CalendarDays}
      isSelected={value !== today}
      onPress={changeDate}
    />
  );
}

function OpenItemList({ counterparty, side, openItems, draft }) {
  const isOnline = useIsOnline();
  const { items, prepaymentCents } = openItems;
  const allocationsById = keyBy(draft.plan.allocations, ({ item }) => item.id);
  const selectedIds = draft.itemIds ?? items.map(item => item.id);
  const notices = [
    draft.isReport && t('repayments.reportHint'),
    items.length === 0 && t('repayments.noOpenItems'),
    items.length >= MAX_LISTED_OPEN_ORDERS &&
      t('repayments.moreOpenItems', { orderCount: MAX_LISTED_OPEN_ORDERS }),
  ].filter(Boolean);
  return (
    <CardList
      header={
        <Column gap="md">
          {!isOnline && (
            <Notice tone="warning" message={t('repayments.offline')} />
          )}
          {notices.map(message => (
            <Notice key={message} message={message} />
          ))}
          <RepaymentOptions
            draft={draft}
            side={side}
            prepaymentCents={prepaymentCents}
          />
        </Column>
      }
      sections={[
        {
          title: t('repayments.openItems'),
          accessory: (
            <TextButton
              label={
                draft.itemIds
                  ? t('repayments.selectAll')
                  : t('repayments.pickItems')
              }
              onPress={() =>
                draft.update({ itemIds: draft.itemIds ? undefined : [] })
              }
            />
          ),
          items,
        },
      ]}
      renderItem={item => (
        <OpenItemRow
          item={item}
          allocation={allocationsById[item.id]}
          paymentTermDays={counterparty.paymentTermDays}
          isWaived={draft.waiverCents > 0}
          onPress={() => draft.update({ itemIds: xor(selectedIds, [item.id]) })}
        />
      )}
    />
  );
}

/** The first digit replaces the amount that the keypad opened with. */
function AmountKeypad({ draft, onSubmit }) {
  const [hasTyped, setHasTyped] = useState(false);

  function pressKey(key) {
    const text = hasTyped || key === 'backspace' ? draft.amountText : '';
    draft.update({ amountText: applyKey(text, key, MONEY_DECIMAL_PLACES) });
    setHasTyped(true);
  }

  return (
    <Footer>
      <Keypad
        onKey={pressKey}
        submitLabel={t('repayments.next')}
        onSubmit={onSubmit}
      />
    </Footer>
  );
}

function formatResult(payment) {
  if (!payment) {
    return t('repayments.settled');
  }
  const amount = formatAmount(payment.amountCents);
  return payment.status === 'pending'
    ? t('linkedTrades.reported', { amount })
    : t('payments.recorded', { amount });
}

export function RepaymentForm(props) {
  const { counterparty, side, openItems } = props;
  const navigation = useNavigation();
  const canBackdate = useCapability('manageRecords');
  const id = useRecordId();
  const draft = useRepaymentDraft(props);
  const [isKeypadOpen, setIsKeypadOpen] = useState(true);
  const submission = useAsyncAction(async () => {
    const { amountCents, method, itemIds, waiverCents, occurredAt } = draft;
    const { payment } = await createRepayment(counterparty.id, {
      id,
      side,
      amountCents,
      method,
      itemIds,
      prepaymentCents: draft.plan.prepaidCents,
      waiverCents,
      occurredAt,
    });
    showToast(
      formatResult(payment),
      payment && {
        label: t('common.view'),
        onPress: () => navigation.navigate('PaymentDetail', { paymentId: id }),
      },
    );
    navigation.goBack();
  });
  useDiscardGuard(draft.isDirty && !submission.isRunning);
  return (
    <>
      <ListToolbar>
        <Row>
          <KeypadField
            label={t(`repayments.sides.${side}.amount`)}
            text={draft.amountText}
            isActive={isKeypadOpen}
            onPress={() => setIsKeypadOpen(true)}
          />
          {canBackdate && <DateChip draft={draft} />}
        </Row>
      </ListToolbar>
      <OpenItemList {...props} draft={draft} />
      {isKeypadOpen ? (
        <AmountKeypad draft={draft} onSubmit={() => setIsKeypadOpen(false)} />
      ) : (
        <RepaymentFooter
          draft={draft}
          balanceCents={openItems.dueCents - openItems.prepaymentCents}
          submission={submission}
        />
      )}
    </>
  );
}
