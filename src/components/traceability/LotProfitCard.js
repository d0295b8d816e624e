import { useTranslation } from 'react-i18next';
import { formatAmount, formatQty } from '../../utils/formatNumbers';
import { Badge } from '../Badge';
import { Card, Divider } from '../Card';
import { KeyFigure } from '../KeyFigure';
import { DetailRow } from '../lists/ListRow';
import { Caption } from '../Text';

export function LotProfitCard({ lot, trace: { profit, soldQty, lostQty } }) {
  const { t } = useTranslation();
  const { revenueCents, costCents, lossCents, profitCents } = profit;
  const isConsigned = Boolean(lot.consignmentId);
  const tone = profitCents < 0 ? 'error' : 'success';
  return (
    <Card>
      <KeyFigure
        label={
          isConsigned ? t('traceability.commission') : t('traceability.profit')
        }
        badge={
          revenueCents > 0 && (
            <Badge
              label={t('traceability.margin', {
                percent: Math.round((profitCents / revenueCents) * 1000) / 10,
              })}
              tone={tone}
            />
          )
        }
        cents={profitCents}
        color={profitCents < 0 ? 'error' : 'primary'}
      />
      <Divider />
      <DetailRow
        label={t('traceability.soldQty', { qty: formatQty(soldQty, lot.unit) })}
        value={formatAmount(revenueCents)}
      />
      {isConsigned ? (
        <Caption>{t('traceability.commissionHint')}</Caption>
      ) : (
        <>
          <DetailRow
            label={t('traceability.cost')}
            value={formatAmount(-costCents)}
          />
          <DetailRow
            label={t('traceability.lostQty', {
              qty: formatQty(lostQty, lot.unit),
            })}
            value={formatAmount(-lossCents)}
          />
        </>
      )}
    </Card>
  );
}
