import { countDaysBetween } from '@dawnstall/domain/dates';
import { parseQty } from '@dawnstall/domain/quantity';
import { useTranslation } from 'react-i18next';
import { voidLot } from '../../../api/lots';
import { useLotQuery } from '../../../api/stock';
import { Card, RowCard } from '../../../components/Card';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { DetailRow } from '../../../components/lists/ListRow';
import { ProgressPanel } from '../../../components/ProgressPanel';
import { QueryView } from '../../../components/QueryView';
import { LotTraceTabs } from '../../../components/traceability/LotTraceTabs';
import { VoidedNotice, VoidFooter } from '../../../components/VoidFooter';
import { useBusiness, useToday } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatAmount, formatQty } from '../../../utils/formatNumbers';
import { formatUnitCost } from '../formatStock';
import { QuantityFigure } from '../QuantityFigure';
import { RecordLink } from '../RecordLink';

function RemainingCard({ lot }) {
  const { t } = useTranslation();
  const ageDays = countDaysBetween(lot.businessDate, useToday());
  return (
    <Card>
      <QuantityFigure
        product={{ ...lot, name: lot.productName }}
        label={t('stock.lot.remaining', { name: lot.productName })}
        qty={lot.remainingQty}
      />
      <ProgressPanel
        label={t('stock.lot.receivedQty', {
          qty: formatQty(lot.qty, lot.unit),
        })}
        valueLabel={!lot.voidedAt && t('stock.age', { count: ageDays })}
        fraction={parseQty(lot.remainingQty) / parseQty(lot.qty)}
        tone="info"
      />
      <VoidedNotice voidedAt={lot.voidedAt} />
    </Card>
  );
}

function LotDetailsCard({ lot }) {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow
        label={t('stock.lot.receivedAt')}
        value={formatInstant(lot.receivedAt, useBusiness())}
      />
      {Boolean(lot.origin) && (
        <DetailRow label={t('stock.origin')} value={lot.origin} />
      )}
      {lot.costCents !== undefined && (
        <>
          <DetailRow
            label={t('stock.unitCost')}
            value={formatUnitCost(lot.costCents, lot.qty, lot.unit)}
          />
          <DetailRow
            label={t('stock.lotCost')}
            value={formatAmount(lot.costCents)}
          />
          <DetailRow
            label={t('stock.lot.remainingValue')}
            value={formatAmount(lot.remainingValueCents)}
          />
        </>
      )}
    </Card>
  );
}

function LotVoidFooter({ lot }) {
  const { t } = useTranslation();
  return (
    <VoidFooter
      label={t('stock.lot.void')}
      title={t('stock.lot.voidTitle')}
      message={t('stock.lot.voidMessage', {
        qty: formatQty(lot.qty, lot.unit),
      })}
      successMessage={t('stock.lot.voided')}
      voidRecord={() => voidLot(lot.id)}
    />
  );
}

function LotDetail({ lot }) {
  const { t } = useTranslation();
  return (
    <LotTraceTabs
      lot={lot}
      summary={<RemainingCard lot={lot} />}
      footer={!lot.orderId && !lot.voidedAt && <LotVoidFooter lot={lot} />}
    >
      <LotDetailsCard lot={lot} />
      {Boolean(lot.orderId) && (
        <RowCard>
          <RecordLink
            recordType="order"
            recordId={lot.orderId}
            title={t('stock.lot.purchase')}
            caption={lot.supplierName}
          />
        </RowCard>
      )}
      {Boolean(lot.stockCountId) && (
        <RowCard>
          <RecordLink
            recordType="stockCount"
            recordId={lot.stockCountId}
            title={t('stock.count.source')}
          />
        </RowCard>
      )}
    </LotTraceTabs>
  );
}

export function LotDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('stock.lot.title')} />
      <SyncBanner />
      <QueryView query={useLotQuery(route.params.lotId)}>
        {lot => <LotDetail lot={lot} />}
      </QueryView>
    </Screen>
  );
}
