import { parseQty } from '@dawnstall/domain/quantity';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import { FigureStrip } from '../../../components/FigureStrip';
import { Notice } from '../../../components/Notice';
import { SyncBadge } from '../../../components/SyncBadge';
import { useCapability } from '../../../store/session';
import { formatUnitPrice } from '../../../utils/formatNumbers';
import { formatUnitCost, MISSING_FIGURE } from '../formatStock';
import { QuantityFigure } from '../QuantityFigure';
import { StockFlagBadge } from '../StockBadges';

export function ProductSummaryCard({ product }) {
  const { t } = useTranslation();
  const { onHand, unit, valueCents, defaultPriceCents, offInventory } = product;
  const hasValue =
    useCapability('viewFinance') && !offInventory && valueCents !== undefined;
  return (
    <Card>
      <QuantityFigure
        product={product}
        label={t('stock.onHand')}
        qty={onHand}
        color={parseQty(onHand) < 0 ? 'error' : 'primary'}
        badge={
          <SyncBadge queueItem={product.queueItem}>
            {product.archived ? (
              <Badge label={t('common.archived')} />
            ) : (
              <StockFlagBadge product={product} />
            )}
          </SyncBadge>
        }
      />
      <Divider />
      <FigureStrip
        figures={[
          hasValue && { label: t('stock.value'), cents: valueCents },
          hasValue && {
            label: t('stock.averageCost'),
            text: formatUnitCost(valueCents, onHand, unit),
          },
          {
            label: t('products.price'),
            text:
              defaultPriceCents > 0
                ? formatUnitPrice(defaultPriceCents, unit)
                : MISSING_FIGURE,
          },
        ]}
      />
      {offInventory && <Notice message={t('stock.startsTracking')} />}
      {parseQty(onHand) < 0 && <Notice message={t('stock.oversoldHint')} />}
    </Card>
  );
}
