import Tags from 'lucide-react-native/icons/tags';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { createPendingOrder } from '../../api/pending/orders';
import { IconAvatar } from '../../components/Avatar';
import { CardBody } from '../../components/Card';
import { QueuedFinanceEntryRow } from '../../components/finance/FinanceEntryRow';
import { formatQueuedPrices } from '../../components/formatQueueItem';
import { ImageGallery } from '../../components/images/ImageGallery';
import { ListRow } from '../../components/lists/ListRow';
import { QueuedLossRow } from '../../components/losses/LossRow';
import { Notice } from '../../components/Notice';
import { OrderRow } from '../../components/orders/OrderRow';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { QueueItemActions } from '../../components/QueueItemActions';
import { SyncBadge } from '../../components/SyncBadge';
import { useFailedDependency } from '../../store/offlineQueue';
import { joinCaption } from '../../utils/formatNames';

function SaleRow({ queueItem }) {
  return <OrderRow order={createPendingOrder(queueItem)} />;
}

function NamedRecordRow({ queueItem }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        queueItem.type === 'product' ? (
          <ProductAvatar product={queueItem.body} />
        ) : (
          <IconAvatar icon={UserPlus} />
        )
      }
      title={queueItem.body.name}
      caption={t(`sync.types.${queueItem.type}`)}
      badge={<SyncBadge queueItem={queueItem} />}
    />
  );
}

function PriceListRow({ queueItem }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconAvatar icon={Tags} />}
      title={t('prices.title')}
      caption={joinCaption(...formatQueuedPrices(queueItem))}
      badge={<SyncBadge queueItem={queueItem} />}
    />
  );
}

const ROWS_BY_TYPE = {
  priceList: PriceListRow,
  sale: SaleRow,
  loss: QueuedLossRow,
  financeEntry: QueuedFinanceEntryRow,
  product: NamedRecordRow,
  counterparty: NamedRecordRow,
};

export function QueueItemRow({ queueItem }) {
  const { t } = useTranslation();
  const failedDependency = useFailedDependency(queueItem);
  const hasImages = queueItem.images.length > 0;
  const RecordRow = ROWS_BY_TYPE[queueItem.type];
  return (
    <>
      <RecordRow queueItem={queueItem} />
      {(hasImages || failedDependency || queueItem.error) && (
        <CardBody>
          {hasImages && <ImageGallery images={queueItem.images} />}
          {failedDependency && (
            <Notice
              tone="warning"
              message={t('sync.blockedBy', {
                name: failedDependency.body.name,
              })}
            />
          )}
          {queueItem.error && <QueueItemActions queueItem={queueItem} />}
        </CardBody>
      )}
    </>
  );
}
