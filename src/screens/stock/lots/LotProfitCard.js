import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { KeyFigure } from '../../../components/KeyFigure';
import { DetailRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/Text';
import { formatAmount, formatQty } from '../../../utils/formatNumbers';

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
        label={t('traceability.revenue', { qty: formatQty(soldQty, lot.unit) })}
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
            label={t('traceability.loss', {
              qty: formatQty(lostQty, lot.unit),
            })}
            value={formatAmount(-lossCents)}
          />
        </>
      )}
    </Card>
  );
}
