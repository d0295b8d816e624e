import { useNavigation } from '@react-navigation/native';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { IconAvatar } from '../../components/Avatar';
import { ListRow } from '../../components/lists/ListRow';
import { PaymentMethodAvatar } from '../../components/PaymentMethodAvatar';
import { SyncBadge } from '../../components/SyncBadge';
import { Caption } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { joinCaption } from '../../utils/formatNames';
import { formatOrderNumber } from '../../utils/formatOrders';

const ORDER_AVATARS = {
  receivable: { icon: ReceiptText, tone: 'info' },
  payable: { icon: Truck, tone: 'warning' },
};

const ICONS_BY_KIND = {
  opening_balance: Flag,
  credit_note: BadgePercent,
  crate_return: Package,
  waiver: Eraser,
  settlement: Truck,
};

function EntryAvatar({ entry: { kind, side, method } }) {
  if (kind === 'payment') {
    return <PaymentMethodAvatar method={method} />;
  }
  return kind === 'order' ? (
    <IconAvatar {...ORDER_AVATARS[side]} />
  ) : (
    <IconAvatar icon={ICONS_BY_KIND[kind] ?? Undo2} />
  );
}

function getDestination({ method, sourceId, orderId }) {
  if (method && sourceId) {
    return ['PaymentDetail', { paymentId: sourceId }];
  }
  return orderId && ['OrderDetail', { orderId }];
}

export function EntryRow({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { kind, side, method, orderId, orderNumber, reference, queueItem } =
    entry;
  const destination = getDestination(entry);
  return (
    <ListRow
      leading={<EntryAvatar entry={entry} />}
      title={t([
        `counterparties.sides.${side}.entries.${kind}`,
        `payments.entries.${kind}`,
        'counterparties.adjustment',
      ])}
      caption={joinCaption(
        method && t(`payments.methods.${method}`),
        !method &&
          orderId &&
          formatOrderNumber({ number: orderNumber, reference }),
      )}
      badge={queueItem && <SyncBadge queueItem={queueItem} />}
      onPress={destination && (() => navigation.navigate(...destination))}
    >
      <Amount
        cents={entry.amountCents}
        color={kind === 'payment' ? 'success' : 'text'}
        hasPlusSign
      />
      <Caption>{formatInstant(entry.occurredAt, business, 'time')}</Caption>
    </ListRow>
  );
}
