import { countDaysBetween } from '@dawnstall/domain/dates';
import { deriveStockFlag } from '@dawnstall/domain/stock';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { QuantityWithValue } from '../../components/products/QuantityWithValue';
import { SyncBadge } from '../../components/SyncBadge';
import { useCapability, useToday } from '../../store/session';
import { joinCaption } from '../../utils/formatNames';
import { formatUnitPrice } from '../../utils/formatNumbers';
import { StockFlagBadge } from './StockBadges';

function useStockStatus(product) {
  const { t } = useTranslation();
  const today = useToday();
  if (product.queueItem) {
    return { badge: <SyncBadge queueItem={product.queueItem} /> };
  }
  if (deriveStockFlag(product, today)) {
    return { badge: <StockFlagBadge product={product} /> };
  }
  if (product.openLotCount === 0) {
    return {
      caption:
        product.defaultPriceCents > 0 &&
        formatUnitPrice(product.defaultPriceCents, product.unit),
    };
  }
  const ageText = t('stock.age', {
    count: countDaysBetween(product.oldestLotDate, today),
  });
  return {
    caption: joinCaption(
      t('stock.lotCount', { count: product.openLotCount }),
      ageText,
    ),
  };
}

export function StockRow({ product, onPress }) {
  const { t } = useTranslation();
  const canViewFinance = useCapability('viewFinance');
  return (
    <ListRow
      leading={<ProductAvatar product={product} />}
      title={product.name}
      onPress={onPress}
      {...useStockStatus(product)}
    >
      {product.offInventory ? (
        <Badge label={t('products.offInventory')} />
      ) : (
        <QuantityWithValue
          qty={product.onHand}
          unit={product.unit}
          valueCents={canViewFinance ? product.valueCents : undefined}
        />
      )}
    </ListRow>
  );
}
