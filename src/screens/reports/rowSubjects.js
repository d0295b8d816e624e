import { NO_KEY, SETTLEMENT_CATEGORY } from '@dawnstall/domain/reports';
import { t } from 'i18next';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Shapes from 'lucide-react-native/icons/shapes';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { IconAvatar, InitialsAvatar } from '../../components/Avatar';
import {
  formatFinanceCategory,
  getEntryAvatar,
} from '../../components/finance/categories';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import {
  formatCounterpartyName,
  formatMemberName,
} from '../../utils/formatNames';
import { formatQty } from '../../utils/formatNumbers';

const STAGE_ICONS = {
  transport: Truck,
  receiving: PackageOpen,
  storage: Warehouse,
  sorting: Shapes,
  sale: Store,
};

function describeName(title) {
  return { title, leading: <InitialsAvatar name={title} /> };
}

export function describeCounterparty(counterparty) {
  return describeName(formatCounterpartyName(counterparty));
}

export function describeProduct(product) {
  return { title: product.name, leading: <ProductAvatar product={product} /> };
}

export function describeCategory(kind, category) {
  return {
    title: formatFinanceCategory({ kind, category }),
    leading: <IconAvatar {...getEntryAvatar({ kind, category })} />,
  };
}

const DESCRIBERS_BY_DIMENSION = {
  product: ({ subject }) => describeProduct(subject),
  customer: ({ subject }) => describeCounterparty(subject),
  supplier: ({ subject }) => describeCounterparty(subject),
  member: ({ subject }) => describeName(formatMemberName(subject)),
  category: ({ key }) =>
    key === SETTLEMENT_CATEGORY
      ? {
          title: t('reports.lines.consignment_charges'),
          leading: <IconAvatar icon={Store} tone="info" />,
        }
      : describeCategory('expense', key),
  reason: ({ key }) => ({ title: t(`losses.reasons.${key}`) }),
  stage: ({ key }) => ({
    title: t(`losses.stages.${key}`),
    leading: <IconAvatar icon={STAGE_ICONS[key]} tone="info" />,
  }),
};

/** Returns the `title` and `leading` avatar of a report's row. */
export function describeRow(groupBy, row) {
  return row.key === NO_KEY && groupBy !== 'category'
    ? {
        title: t(`reports.noKey.${groupBy}`),
        leading: <IconAvatar icon={CircleDashed} />,
      }
    : DESCRIBERS_BY_DIMENSION[groupBy](row);
}

export function formatQuantities(quantities) {
  return quantities.map(({ qty, unit }) => formatQty(qty, unit)).join(' + ');
}
