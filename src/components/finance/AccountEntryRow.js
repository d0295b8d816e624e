import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Calculator from 'lucide-react-native/icons/calculator';
import Flag from 'lucide-react-native/icons/flag';
import Truck from 'lucide-react-native/icons/truck';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import {
  formatAccountName,
  formatCounterpartyName,
  joinCaption,
} from '../../utils/formatNames';
import { formatEntryTitle } from './categories';
import { FinanceEntryRow } from './FinanceEntryRow';
import { MoneyRow } from './MoneyRow';

const DAY_CLOSE_KINDS = ['cash_difference', 'cash_offset'];

/** A reversal is an entry whose direction is the opposite of its payment's. */
function getPaymentAction({ amountCents, payment }) {
  const isRefund = payment.amountCents < 0;
  const isInflow = (payment.side === 'receivable') !== isRefund;
  if (isInflow ? amountCents < 0 : amountCents > 0) {
    return 'reversal';
  }
  if (isRefund) {
    return 'refund';
  }
  return payment.order ? 'order' : 'counterparty';
}

function PaymentRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { side, counterparty, order, isReversed } = entry.payment;
  const action = getPaymentAction(entry);
  const accountName = entry.queueItem
    ? t(`payments.methods.${entry.method}`)
    : formatAccountName(entry.accountName);
  const directionIcon = entry.amountCents > 0 ? ArrowDownLeft : ArrowUpRight;

  function openRecord() {
    if (order && !isReversed) {
      navigation.navigate('OrderDetail', { orderId: order.id });
    } else {
      navigation.navigate('PaymentDetail', { paymentId: entry.sourceId });
    }
  }

  return (
    <MoneyRow
      avatar={{ icon: action === 'reversal' ? Undo : directionIcon }}
      title={formatCounterpartyName(counterparty)}
      caption={joinCaption(
        isReversed && action !== 'reversal' && t('finance.reversed'),
        t(`finance.paymentActions.${side}.${action}`),
        entry.balanceCents === undefined && accountName,
        order?.number,
      )}
      amountCents={entry.amountCents}
      queueItem={entry.queueItem}
      onPress={openRecord}
      {...rowProps}
    />
  );
}

function DayCloseEntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, sourceId, amountCents, balanceCents } = entry;
  const outcome = amountCents > 0 ? 'surplus' : 'shortage';
  return (
    <MoneyRow
      avatar={{ icon: Calculator, tone: 'warning' }}
      title={t(
        `dayClose.entryTitles.${kind === 'cash_offset' ? 'offset' : outcome}`,
      )}
      caption={t('dayClose.title')}
      amountCents={amountCents}
      balanceCents={balanceCents}
      onPress={() =>
        navigation.navigate('DayCloseDetail', { dayCloseId: sourceId })
      }
    />
  );
}

function ConsignmentChargeRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amountCents, balanceCents, accountName } = entry;
  const { kind, consignmentId, settlementId, counterpartyName, isVoided } =
    entry.consignmentCharge;
  const isReversal = entry.kind === 'consignment_charge_void';
  return (
    <MoneyRow
      avatar={isReversal ? { icon: Undo } : { icon: Truck, tone: 'warning' }}
      title={counterpartyName}
      caption={joinCaption(
        isReversal ? t('finance.reversal') : isVoided && t('finance.voided'),
        t(`consignments.chargeKinds.${kind}`),
        balanceCents === undefined && formatAccountName(accountName),
      )}
      amountCents={amountCents}
      balanceCents={balanceCents}
      onPress={() =>
        settlementId
          ? navigation.navigate('SettlementDetail', { settlementId })
          : navigation.navigate('ConsignmentDetail', { consignmentId })
      }
    />
  );
}

export function LedgerRow({ entry }) {
  return entry.financeEntry ? (
    <FinanceEntryRow entry={entry.financeEntry} />
  ) : (
    <StatementRow entry={entry} />
  );
}

/** An entry as its account sees it: signed for that account, with any running balance. */
export function StatementRow({ entry }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { kind, amountCents, balanceCents, financeEntry } = entry;
  const rowProps = { amountCents, balanceCents, isSigned: true };
  if (DAY_CLOSE_KINDS.includes(kind)) {
    return <DayCloseEntryRow entry={entry} />;
  }
  if (entry.consignmentCharge) {
    return <ConsignmentChargeRow entry={entry} />;
  }
  if (kind === 'opening_balance') {
    return (
      <MoneyRow
        avatar={{ icon: Flag }}
        title={
          amountCents === balanceCents
            ? t('finance.openingBalance')
            : t('finance.openingCorrection')
        }
        caption={formatInstant(entry.occurredAt, business, 'monthDayTime')}
        {...rowProps}
      />
    );
  }
  if (kind === 'void') {
    return (
      <FinanceEntryRow
        entry={financeEntry}
        avatar={{ icon: Undo }}
        title={t('finance.reversal')}
        caption={formatEntryTitle(financeEntry)}
        imageCount={0}
        isVoided={false}
        {...rowProps}
      />
    );
  }
  if (entry.payment) {
    return <PaymentRow entry={entry} {...rowProps} />;
  }
  const caption =
    financeEntry.kind === 'transfer'
      ? t(`finance.transferCaptions.${kind}`, {
          name: formatAccountName(
            amountCents > 0
              ? financeEntry.fromAccountName
              : financeEntry.toAccountName,
          ),
        })
      : (financeEntry.note ?? t(`finance.kinds.${kind}`));
  // A voided entry is not struck through here, because it moves the balance until its reversal.
  return (
    <FinanceEntryRow
      entry={financeEntry}
      caption={joinCaption(
        financeEntry.voidedAt && t('finance.voided'),
        caption,
      )}
      isVoided={false}
      {...rowProps}
    />
  );
}
