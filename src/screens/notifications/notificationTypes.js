import { mapValues } from 'es-toolkit';
import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import { formatAmount, formatQty } from '../../utils/formatNumbers';

const getOrderDestination = orderId => ['OrderDetail', { orderId }];

/** Each type also has a `title` and a `message` under `notifications.types` in the translations. */
const NOTIFICATION_TYPES = {
  stock_oversold: {
    icon: PackageMinus,
    tone: 'warning',
    getDestination: getOrderDestination,
  },
  // Stands for any type that a newer server sends.
  unknown: { icon: Bell, tone: 'neutral' },
};

function formatParams(params) {
  return mapValues(params, (value, name) => {
    if (name.endsWith('Cents')) {
      return formatAmount(value);
    }
    return name.endsWith('Qty') ? formatQty(value, params.unit) : value;
  });
}

/** Returns the `icon`, `tone`, `title` and `message` of a row, and its `destination` route. */
export function describeNotification({ type, recordId, params }) {
  const knownType = type in NOTIFICATION_TYPES ? type : 'unknown';
  const { icon, tone, getDestination } = NOTIFICATION_TYPES[knownType];
  const values = formatParams(params);
  return {
    icon,
    tone,
    title: t(`notifications.types.${knownType}.title`, values),
    message: t(`notifications.types.${knownType}.message`, values),
    destination: getDestination?.(recordId),
  };
}
