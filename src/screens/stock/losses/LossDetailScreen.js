import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useLossQuery, voidLoss } from '../../../api/losses';
import { Card, Divider, RowCard } from '../../../components/Card';
import { ImageGallery } from '../../../components/images/ImageGallery';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { DetailRow } from '../../../components/lists/ListRow';
import { LossStatusBadge } from '../../../components/losses/LossRow';
import { QueryView } from '../../../components/QueryView';
import { QueueItemActions } from '../../../components/QueueItemActions';
import { VoidedNotice, VoidFooter } from '../../../components/VoidFooter';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatAmount, formatQty } from '../../../utils/formatNumbers';
import { QuantityFigure } from '../QuantityFigure';
import { RecordLink } from '../RecordLink';

function LossCard({ loss }) {
  const { t } = useTranslation();
  const images = loss.queueItem?.images ?? compact([loss.photoUrl]);
  return (
    <Card>
      <QuantityFigure
        product={{ ...loss, name: loss.productName }}
        label={loss.productName}
        badge={<LossStatusBadge loss={loss} />}
        qty={loss.qty}
        color={loss.voidedAt ? 'textSecondary' : 'primary'}
      />
      <VoidedNotice voidedAt={loss.voidedAt} />
      <Divider />
      {Boolean(loss.consignedLotId) && (
        <DetailRow
          label={t('consignments.consignor')}
          value={loss.consignorName}
        />
      )}
      {loss.packageCount > 0 && (
        <DetailRow
          label={t('consignments.lostPackages')}
          value={String(loss.packageCount)}
        />
      )}
      {loss.valueCents !== undefined && !loss.consignedLotId && (
        <DetailRow
          label={
            loss.queueItem ? t('losses.estimatedValue') : t('losses.value')
          }
          value={formatAmount(loss.valueCents)}
        />
      )}
      <DetailRow
        label={t('losses.reason')}
        value={t(`losses.reasons.${loss.reason}`)}
      />
      <DetailRow
        label={t('losses.stage')}
        value={t(`losses.stages.${loss.stage}`)}
      />
      <DetailRow
        label={t('common.date')}
        value={formatInstant(loss.occurredAt, useBusiness())}
      />
      {Boolean(loss.note) && (
        <DetailRow label={t('losses.note')} value={loss.note} />
      )}
      {images.length > 0 && <ImageGallery images={images} />}
    </Card>
  );
}

function LossDetail({ loss, onDiscard }) {
  const { t } = useTranslation();
  const { queueItem, lotId, stockCountId, consignmentId } = loss;
  return (
    <>
      <ScreenContent canRefresh>
        {queueItem?.error && (
          <QueueItemActions queueItem={queueItem} onDiscard={onDiscard} />
        )}
        <LossCard loss={loss} />
        <RowCard>
          <RecordLink
            recordType="product"
            recordId={loss.productId}
            title={loss.productName}
            caption={t('losses.openProduct')}
          />
          {Boolean(lotId) && (
            <RecordLink
              recordType="lot"
              recordId={lotId}
              title={t('losses.openLot')}
            />
          )}
          {Boolean(consignmentId) && (
            <RecordLink
              recordType="consignment"
              recordId={consignmentId}
              title={t('consignments.openSource')}
            />
          )}
          {Boolean(stockCountId) && (
            <RecordLink
              recordType="stockCount"
              recordId={stockCountId}
              title={t('stock.count.source')}
            />
          )}
        </RowCard>
      </ScreenContent>
      {!queueItem && !loss.voidedAt && (
        <VoidFooter
          label={t('losses.void')}
          title={t('losses.voidTitle')}
          message={t('losses.voidMessage', {
            qty: formatQty(loss.qty, loss.unit),
          })}
          successMessage={t('losses.voided')}
          voidRecord={() => voidLoss(loss.id)}
        />
      )}
    </>
  );
}

export function LossDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('losses.detailTitle')} />
      <SyncBanner />
      <QueryView query={useLossQuery(route.params.lossId)}>
        {loss => <LossDetail loss={loss} onDiscard={navigation.goBack} />}
      </QueryView>
    </Screen>
  );
}
