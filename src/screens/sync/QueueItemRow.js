import { useTranslation } from 'react-i18next';
import { createPendingOrder } from '../../api/pending/orders';
import { CardBody } from '../../components/Card';
import { QueuedFinanceEntryRow } from '../../components/finance/FinanceEntryRow';
import { ListRow } from '../../components/lists/ListRow';
import { QueuedLossRow } from '../../components/losses/LossRow';
import { OrderRow } from '../../components/orders/OrderRow';
import { QueueItemActions } from '../../components/QueueItemActions';
import { SyncBadge } from '../../components/SyncBadge';

function SaleRow({ queueItem }) {
  return <OrderRow order={createPendingOrder(queueItem)} />;
}

function NamedRecordRow({ queueItem }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={queueItem.body.name}
      caption={t(`sync.types.${queueItem.type}`)}
    >
      <SyncBadge queueItem={queueItem} />
    </ListRow>
  );
}

const ROWS_BY_TYPE = {
  sale: SaleRow,
  loss: QueuedLossRow,
  financeEntry: QueuedFinanceEntryRow,
  product: NamedRecordRow,
  counterparty: NamedRecordRow,
};

export function QueueItemRow({ queueItem }) {
  const RecordRow = ROWS_BY_TYPE[queueItem.type];
  return (
    <>
      <RecordRow queueItem={queueItem} />
      {queueItem.error && (
        <CardBody>
          <QueueItemActions queueItem={queueItem} />
        </CardBody>
      )}
    </>
  );
}
