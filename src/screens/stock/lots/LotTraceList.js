import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useLotBuyersQuery, useLotTraceQuery } from '../../../api/traceability';
import { TextButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { CardList } from '../../../components/lists/CardList';
import { showError } from '../../../components/overlays/Dialog';
import { QueryView } from '../../../components/QueryView';
import { ProvenanceCard } from '../../../components/traceability/ProvenanceCard';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { formatPlate } from '../../../components/vehicles/formatPlate';
import { useServices } from '../../../services/ServicesContext';
import { useBusiness } from '../../../store/session';
import { RecordLink } from '../RecordLink';
import { BuyerRow } from './BuyerRow';
import { formatRecallList } from './formatRecallList';
import { LotProfitCard } from './LotProfitCard';

function RecallListButton({ lot, plate, fetchBuyers }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const business = useBusiness();

  async function shareRecallList() {
    const buyers = await fetchBuyers();
    await sharing.shareText({
      title: t('traceability.recallList'),
      message: formatRecallList({ business, lot, plate, buyers }),
    });
  }

  const action = useAsyncAction(shareRecallList, { onError: showError });
  return (
    <TextButton
      label={t('traceability.shareRecallList')}
      icon={Share2}
      isDisabled={action.isRunning}
      onPress={action.run}
    />
  );
}

/**
 * The scrolling content of an owned or consigned lot: its `summary` card, profit, the cards in
 * `children`, certificates and buyers.
 */
export function LotTraceList({ lot, summary, children }) {
  const { t } = useTranslation();
  const traceQuery = useLotTraceQuery(lot.id);
  const buyersQuery = useLotBuyersQuery(lot.id);
  const trace = traceQuery.data;
  const appointment = trace?.appointment;
  const buyerSection = trace && {
    title: t('traceability.buyerCount', { count: trace.buyerCount }),
    accessory: (
      <RecallListButton
        lot={lot}
        plate={lot.plate ?? appointment?.plate}
        fetchBuyers={buyersQuery.fetchAllBuyers}
      />
    ),
    items: buyersQuery.data ?? [],
  };
  return (
    <CardList
      header={
        <>
          {summary}
          {trace?.profit && <LotProfitCard lot={lot} trace={trace} />}
          {children}
          {appointment && (
            <RowCard>
              <RecordLink
                recordType="appointment"
                recordId={appointment.id}
                title={t('market.appointment')}
                caption={formatPlate(appointment.plate)}
              />
            </RowCard>
          )}
          {trace && <ProvenanceCard sources={trace.sources} />}
        </>
      }
      sections={buyerSection ? [buyerSection] : []}
      renderItem={buyer => <BuyerRow buyer={buyer} unit={lot.unit} />}
      emptyState={
        <QueryView query={trace ? buyersQuery : traceQuery} isInline>
          {() => (
            <EmptyState
              illustration="crate"
              title={t('traceability.noBuyersTitle')}
              message={t('traceability.noBuyersMessage')}
              isCompact
            />
          )}
        </QueryView>
      }
      pagedQuery={buyersQuery}
    />
  );
}
