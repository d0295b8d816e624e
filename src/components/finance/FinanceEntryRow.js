import { useNavigation } from '@react-navigation/native';
import { createPendingFinanceEntry } from '../../api/pending/ledger';
import { useCapability } from '../../store/session';
import { formatAccountName, joinCaption } from '../../utils/formatNames';
import { formatEntryTitle, getEntryAvatar } from './categories';
import { MoneyRow } from './MoneyRow';

export function listEntryImages(entry) {
  return entry.queueItem?.images ?? entry.imageUrls;
}

/** `rowProps` override those of the `MoneyRow`, for a row in an account's statement. */
export function FinanceEntryRow({ entry, ...rowProps }) {
  const navigation = useNavigation();
  const canViewFinance = useCapability('viewFinance');
  const isTransfer = entry.kind === 'transfer';
  const accountNames = [entry.fromAccountName, entry.toAccountName]
    .filter(Boolean)
    .map(formatAccountName)
    .join(' → ');
  return (
    <MoneyRow
      avatar={getEntryAvatar(entry)}
      title={(isTransfer && entry.note) || formatEntryTitle(entry)}
      caption={joinCaption(accountNames, !isTransfer && entry.note)}
      imageCount={listEntryImages(entry).length}
      amountCents={
        entry.kind === 'expense' ? -entry.amountCents : entry.amountCents
      }
      isSigned={!isTransfer}
      isVoided={Boolean(entry.voidedAt)}
      queueItem={entry.queueItem}
      onPress={
        canViewFinance
          ? () =>
              navigation.navigate('FinanceEntryDetail', { entryId: entry.id })
          : undefined
      }
      {...rowProps}
    />
  );
}

export function QueuedFinanceEntryRow({ queueItem }) {
  return <FinanceEntryRow entry={createPendingFinanceEntry(queueItem)} />;
}
