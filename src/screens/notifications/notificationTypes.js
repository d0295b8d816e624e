import { mapValues } from 'es-toolkit';
import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import { formatAmount, formatQty } from '../../utils/formatNumbers';
import { NOTIFICATION_TYPES } from './types';

/** Stands for any type that a newer server sends. */
const UNKNOWN_TYPE = { icon: Bell, tone: 'neutral' };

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
  const { icon, tone, getDestination } =
    NOTIFICATION_TYPES[type] ?? UNKNOWN_TYPE;
  const values = formatParams(params);
  return {
    icon,
    tone,
    title: t(`notificationTypes.${knownType}.title`, values),
    message: t(`notificationTypes.${knownType}.message`, values),
    destination: getDestination?.(recordId),
  };
}
