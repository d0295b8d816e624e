import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';

/** Says what an order that involves another business is waiting for, if anything. */
export function LinkNotice({
  order: { direction, link, counterparty, needsStockRemoval },
}) {
  const { t } = useTranslation();
  const values = { name: counterparty.name, reason: link?.disputeReason };
  if (needsStockRemoval) {
    return (
      <Notice tone="warning" message={t('linkedTrades.stockNotice', values)} />
    );
  }
  if (link?.status === 'disputed') {
    return (
      <Notice
        tone="warning"
        message={t(`linkedTrades.disputeNotices.${direction}`, values)}
      />
    );
  }
  return link?.status === 'pending' && direction === 'purchase' ? (
    <Notice message={t('linkedTrades.incomingNotice', values)} />
  ) : null;
}
