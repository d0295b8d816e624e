import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { formatEntryTitle } from '../../components/finance/categories';
import { FinanceEntryRow } from '../../components/finance/FinanceEntryRow';
import { MoneyRow } from '../../components/finance/MoneyRow';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import {
  formatAccountName,
  formatCounterpartyName,
  joinCaption,
} from '../../utils/formatNames';

function PaymentRow({ entry, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { side, counterparty, order } = entry.payment;
  const accountName = entry.queueItem
    ? t(`payments.methods.${entry.method}`)
    : formatAccountName(entry.accountName);
  return (
    <MoneyRow
      avatar={
        entry.amountCents > 0 ? { icon: ArrowDownLeft } : { icon: ArrowUpRight }
      }
      title={formatCounterpartyName(counterparty)}
      caption={joinCaption(
        t(`finance.paymentSides.${side}`),
        entry.balanceCents === undefined && accountName,
        order?.number,
      )}
      amountCents={entry.amountCents}
      queueItem={entry.queueItem}
      onPress={
        order &&
        (() => navigation.navigate('OrderDetail', { orderId: order.id }))
      }
      {...rowProps}
    />
  );
}

export function LedgerRow({ entry }) {
  return entry.payment ? (
    <PaymentRow entry={entry} />
  ) : (
    <FinanceEntryRow entry={entry.financeEntry} />
  );
}

/** A row of one account's statement, signed for that account and with its running balance. */
export function StatementRow({ entry }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { kind, amountCents, balanceCents, financeEntry } = entry;
  const rowProps = { amountCents, balanceCents, isSigned: true };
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
