import { countDaysBetween } from '@dawnstall/domain/dates';
import { parseQty } from '@dawnstall/domain/quantity';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { useToday } from '../../store/session';
import { joinCaption } from '../../utils/formatNames';
import { formatQty, formatUnitPrice } from '../../utils/formatNumbers';

function useStockStatus(product) {
  const { t } = useTranslation();
  const today = useToday();
  if (product.queueItem) {
    return { badge: <SyncBadge queueItem={product.queueItem} /> };
  }
  if (parseQty(product.onHand) < 0) {
    return {
      badge: (
        <Badge tone="error" icon={TriangleAlert} label={t('stock.oversold')} />
      ),
    };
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
        <>
          <Text variant="name">{formatQty(product.onHand, product.unit)}</Text>
          {product.valueCents !== undefined && (
            <Amount
              cents={product.valueCents}
              variant="caption"
              color="textSecondary"
            />
          )}
        </>
      )}
    </ListRow>
  );
}
