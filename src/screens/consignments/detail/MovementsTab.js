import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import PackageX from 'lucide-react-native/icons/package-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { useConsignedMovementsQuery } from '../../../api/consignments';
import { Amount } from '../../../components/Amount';
import { IconAvatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { openImageViewer } from '../../../components/images/ImageViewer';
import { CardList } from '../../../components/lists/CardList';
import { createDaySections } from '../../../components/lists/createDaySections';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { SyncBadge } from '../../../components/SyncBadge';
import { Caption, Text } from '../../../components/Text';
import { useBusiness, useToday } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import {
  formatCounterpartyName,
  joinCaption,
} from '../../../utils/formatNames';
import { formatQty, formatUnitPrice } from '../../../utils/formatNumbers';
import { formatPackageCount } from '../formatConsignments';

const MOVEMENT_AVATARS = {
  sale: { icon: ReceiptText, tone: 'success' },
  allowance: { icon: BadgePercent, tone: 'warning' },
  loss: { icon: PackageX, tone: 'warning' },
};

/** A consignor's movement has no `sourceId` or `order`, so it opens only a loss's photo. */
function MovementRow({ movement, showsProduct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { kind, sourceId, order, unit, photoUrl, lossReason, amountCents } =
    movement;
  const qtyMilli = Math.abs(parseQty(movement.qty));
  const buyerName = order && formatCounterpartyName(order.counterparty);
  const kindLabel = t(`consignments.movementKinds.${kind}`);

  function openRecord() {
    if (!sourceId) {
      openImageViewer([photoUrl], 0);
    } else if (order) {
      navigation.push('OrderDetail', { orderId: sourceId });
    } else {
      navigation.push('LossDetail', { lossId: sourceId });
    }
  }

  return (
    <ListRow
      leading={<IconAvatar {...(MOVEMENT_AVATARS[kind] ?? { icon: Undo2 })} />}
      title={
        kind === 'sale'
          ? (buyerName ?? kindLabel)
          : joinCaption(kindLabel, buyerName)
      }
      caption={joinCaption(
        showsProduct && movement.productName,
        formatPackageCount(Math.abs(movement.packageCount ?? 0)),
        qtyMilli > 0 && formatQty(serializeQty(qtyMilli), unit),
        kind === 'sale' &&
          formatUnitPrice(movement.unitPriceCents, movement.priceUnit),
        photoUrl && t('losses.photo'),
      )}
      badge={movement.queueItem && <SyncBadge queueItem={movement.queueItem} />}
      onPress={sourceId || photoUrl ? openRecord : undefined}
    >
      {lossReason ? (
        <Text variant="label" color="warning">
          {t(`losses.reasons.${lossReason}`)}
        </Text>
      ) : (
        <Amount
          cents={amountCents}
          color={amountCents < 0 ? 'warning' : 'text'}
        />
      )}
      <Caption>{formatInstant(movement.occurredAt, business, 'time')}</Caption>
    </ListRow>
  );
}

export function MovementsTab({ consignment }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useConsignedMovementsQuery(consignment);

  function createSections(movements) {
    return createDaySections(
      orderBy(movements, ['businessDate'], ['desc']),
      today,
    );
  }

  return (
    <QueryView query={query}>
      {movements => (
        <CardList
          header={
            query.isPartial && (
              <Notice
                tone="neutral"
                message={t('consignments.partialMovements')}
              />
            )
          }
          sections={createSections(movements)}
          renderItem={movement => (
            <MovementRow
              movement={movement}
              showsProduct={consignment.lots.length > 1}
            />
          )}
          pagedQuery={query}
          emptyState={
            <EmptyState
              illustration="receipt"
              title={t('consignments.noMovementsTitle')}
              message={t(
                `consignments.noMovementsMessages.${consignment.role}`,
              )}
            />
          }
        />
      )}
    </QueryView>
  );
}
