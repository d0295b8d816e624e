import { countDaysBetween } from '@dawnstall/domain/dates';
import { deriveStockFlag } from '@dawnstall/domain/stock';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useToday } from '../../store/session';

export function AgeingBadge({ lotDate }) {
  const { t } = useTranslation();
  const count = countDaysBetween(lotDate, useToday());
  return (
    <Badge
      tone="warning"
      icon={Clock}
      label={t('stock.sellFirst', { count })}
    />
  );
}

export function StockFlagBadge({ product }) {
  const { t } = useTranslation();
  const flag = deriveStockFlag(product, useToday());
  if (flag === 'oversold') {
    return (
      <Badge tone="error" icon={TriangleAlert} label={t('stock.oversold')} />
    );
  }
  return flag === 'ageing' && <AgeingBadge lotDate={product.oldestLotDate} />;
}
