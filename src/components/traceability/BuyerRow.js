import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/formatDates';
import {
  formatCounterpartyName,
  formatPhone,
  joinCaption,
} from '../../utils/formatNames';
import { formatQty } from '../../utils/formatNumbers';
import { formatOrderNumber } from '../../utils/formatOrders';
import { InitialsAvatar } from '../Avatar';
import { Button } from '../Button';
import { RowCard } from '../Card';
import { callPhone } from '../counterparties/callPhone';
import { ListRow } from '../lists/ListRow';
import { openOverlay } from '../overlays/overlayStore';
import { Sheet } from '../overlays/Sheet';
import { SyncBadge } from '../SyncBadge';
import { Caption, Text } from '../Text';
import { formatBuyerContact, formatOmittedOrders } from './formatRecallList';

/** Closes with the id of the chosen order, if any. */
function BuyerSheet({ buyer, unit, onClose }) {
  const { t } = useTranslation();
  const name = formatCounterpartyName(buyer);
  const omittedText = formatOmittedOrders(buyer);
  return (
    <Sheet
      title={name}
      caption={joinCaption(
        formatQty(buyer.qty, unit),
        t('traceability.orderCount', { count: buyer.orderCount }),
      )}
      leading={<InitialsAvatar name={name} />}
      onDismiss={() => onClose()}
      footer={
        buyer.phone ? (
          <Button
            label={t('traceability.call', { phone: formatPhone(buyer.phone) })}
            icon={Phone}
            onPress={() => callPhone(buyer.phone)}
          />
        ) : null
      }
    >
      <RowCard>
        {buyer.orders.map(order => (
          <ListRow
            key={order.id}
            title={formatOrderNumber(order)}
            caption={formatDate(order.businessDate, 'weekdayDate')}
            badge={order.queueItem && <SyncBadge queueItem={order.queueItem} />}
            hasChevron
            onPress={() => onClose(order.id)}
          >
            <Text variant="name">{formatQty(order.qty, unit)}</Text>
          </ListRow>
        ))}
      </RowCard>
      {Boolean(omittedText) && <Caption align="center">{omittedText}</Caption>}
    </Sheet>
  );
}

export function BuyerRow({ buyer, unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = formatCounterpartyName(buyer);

  async function showOrders() {
    const orderId = await openOverlay(BuyerSheet, { buyer, unit });
    if (orderId) {
      navigation.navigate('OrderDetail', { orderId });
    }
  }

  return (
    <ListRow
      leading={<InitialsAvatar name={name} />}
      title={name}
      caption={formatBuyerContact(buyer)}
      onPress={showOrders}
    >
      <Text variant="name">{formatQty(buyer.qty, unit)}</Text>
      <Caption>
        {t('traceability.orderCount', { count: buyer.orderCount })}
      </Caption>
    </ListRow>
  );
}
