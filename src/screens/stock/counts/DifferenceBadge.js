import { serializeQty } from '@dawnstall/domain/quantity';
import { calculateDifferenceMilli } from '@dawnstall/domain/stock';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { formatQty } from '../../../utils/formatNumbers';

/** `line` is `{ countedQty, expectedQty }`. */
export function DifferenceBadge({ line, unit }) {
  const { t } = useTranslation();
  const differenceMilli = calculateDifferenceMilli(line);
  if (differenceMilli === 0) {
    return <Badge tone="success" icon={Check} label={t('stock.count.equal')} />;
  }
  const qty = formatQty(serializeQty(Math.abs(differenceMilli)), unit);
  return differenceMilli < 0 ? (
    <Badge tone="error" label={t('stock.count.shrinkage', { qty })} />
  ) : (
    <Badge tone="info" label={t('stock.count.gain', { qty })} />
  );
}
