import { useTranslation } from 'react-i18next';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { formatAccountName, joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { Amount } from '../Amount';
import { Badge } from '../Badge';
import { ListRow } from '../lists/ListRow';
import { PaymentMethodAvatar } from '../PaymentMethodAvatar';
import { Caption } from '../Text';
import { AccountActions, ReportActions } from './RowActions';

const STATUS_TONES = {
  pending: 'warning',
  failed: 'error',
  reversed: 'neutral',
};

/** `cents` is the part of the payment that the row stands for, when that is not all of it. */
export function PaymentRow({
  payment,
  cents = payment.amountCents,
  isReadOnly,
  onPress,
}) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { method, status, source, accountName, amountCents } = payment;
  const tone = STATUS_TONES[status];
  const isPendingReport = status === 'pending' && source === 'report';
  const needsAccount = status === 'succeeded' && !accountName;
  return (
    <>
      <ListRow
        leading={<PaymentMethodAvatar method={method} />}
        title={t(`payments.methods.${method}`)}
        caption={joinCaption(
          formatInstant(payment.occurredAt, business, 'monthDayTime'),
          accountName && formatAccountName(accountName),
          payment.statusReason,
        )}
        badge={
          tone && (
            <Badge
              tone={tone}
              label={
                isPendingReport
                  ? t(`linkedTrades.pendingReport.${payment.side}`)
                  : t(`payments.statuses.${status}`)
              }
            />
          )
        }
        hasChevron={Boolean(onPress)}
        onPress={onPress}
      >
        <Amount cents={cents} color={tone ? 'textSecondary' : 'text'} />
        {cents !== amountCents && (
          <Caption>
            {t('payments.partOf', { amount: formatAmount(amountCents) })}
          </Caption>
        )}
      </ListRow>
      {!isReadOnly && isPendingReport && <ReportActions payment={payment} />}
      {!isReadOnly && needsAccount && <AccountActions payment={payment} />}
    </>
  );
}
