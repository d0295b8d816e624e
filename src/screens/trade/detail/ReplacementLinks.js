import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import { useOrderQuery } from '../../../api/orders';
import { IconAvatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { joinCaption } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';

function OrderLink({ orderId, title, icon, tone }) {
  const navigation = useNavigation();
  const { data: order, error } = useOrderQuery(orderId);
  // A linked buyer cannot read the other order if the correction changed the customer.
  return (
    error?.status !== 404 && (
      <RowCard>
        <ListRow
          leading={<IconAvatar icon={icon} tone={tone} />}
          title={title}
          caption={
            order && joinCaption(order.number, formatAmount(order.totalCents))
          }
          hasChevron
          onPress={() => navigation.replace('OrderDetail', { orderId })}
        />
      </RowCard>
    )
  );
}

/** Links a corrected order and its replacement to each other. */
export function ReplacementLinks({
  order: { replacedByOrderId, replacesOrderId },
}) {
  const { t } = useTranslation();
  return (
    <>
      {Boolean(replacedByOrderId) && (
        <OrderLink
          orderId={replacedByOrderId}
          title={t('orderDetail.replacement')}
          icon={FilePenLine}
          tone="info"
        />
      )}
      {Boolean(replacesOrderId) && (
        <OrderLink
          orderId={replacesOrderId}
          title={t('orderDetail.original')}
          icon={FileClock}
          tone="neutral"
        />
      )}
    </>
  );
}
