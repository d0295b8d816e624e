import { countOverdueDays } from '@dawnstall/domain/credit';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { OverdueBadge } from '../../components/counterparties/OverdueBadge';
import { Caption } from '../../components/Text';
import { useToday } from '../../store/session';
import { formatRelativeDate } from '../../utils/formatDates';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { CheckRow } from './CheckRow';

function AllocationCaption({ item, allocation, isWaived }) {
  const { t } = useTranslation();
  if (item.payableCents === 0) {
    return <Caption>{t('repayments.itemPending')}</Caption>;
  }
  if (!allocation) {
    return null;
  }
  const { remainingCents } = allocation;
  const amount = formatAmount(remainingCents);
  if (remainingCents === 0) {
    return <Caption color="success">{t('repayments.itemSettled')}</Caption>;
  }
  if (isWaived) {
    return (
      <Caption color="success">
        {t('repayments.itemWaived', { amount })}
      </Caption>
    );
  }
  return remainingCents < item.payableCents ? (
    <Caption color="warning">
      {t('repayments.itemRemaining', { amount })}
    </Caption>
  ) : (
    <Caption>{t('repayments.itemUnpaid')}</Caption>
  );
}

/** `allocation` is the item's part of the plan, which an unselected item lacks. */
export function OpenItemRow({
  item,
  allocation,
  paymentTermDays,
  isWaived,
  onPress,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const overdueDays = countOverdueDays(
    item.businessDate,
    today,
    paymentTermDays,
  );
  return (
    <CheckRow
      isChecked={Boolean(allocation)}
      title={item.number ?? t('repayments.openingBalance')}
      caption={joinCaption(
        formatRelativeDate(item.businessDate, today),
        item.kind === 'settlement' && t('payments.entries.settlement'),
      )}
      badge={overdueDays > 0 && <OverdueBadge dayCount={overdueDays} />}
      onPress={onPress}
    >
      <Amount
        cents={item.payableCents || item.dueCents}
        color={allocation ? 'text' : 'textSecondary'}
      />
      <AllocationCaption
        item={item}
        allocation={allocation}
        isWaived={isWaived}
      />
    </CheckRow>
  );
}
