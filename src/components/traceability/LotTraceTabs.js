import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotBuyersQuery, useLotTraceQuery } from '../../api/traceability';
import { useServices } from '../../services/ServicesContext';
import { useBusiness } from '../../store/session';
import { formatQty } from '../../utils/formatNumbers';
import { IconAvatar } from '../Avatar';
import { Button } from '../Button';
import { RowCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { Footer, ScreenContent } from '../layout/Screen';
import { CardList } from '../lists/CardList';
import { ListRow } from '../lists/ListRow';
import { showError } from '../overlays/Dialog';
import { QueryView } from '../QueryView';
import { Tabs } from '../Tabs';
import { Caption } from '../Text';
import { useAsyncAction } from '../useAsyncAction';
import { formatPlate } from '../vehicles/formatPlate';
import { BuyerRow } from './BuyerRow';
import { formatRecallList } from './formatRecallList';
import { LotProfitCard } from './LotProfitCard';
import { ProvenanceCard } from './ProvenanceCard';

function RecallListFooter({ lot, plate, fetchBuyers }) {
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
    <Footer>
      <Button
        label={t('traceability.shareRecallList')}
        icon={Share2}
        isBusy={action.isRunning}
        onPress={action.run}
      />
    </Footer>
  );
}

function BuyerList({ lot, trace }) {
  const { t } = useTranslation();
  const query = useLotBuyersQuery(lot);
  // The list has the buyers of queued sales, and the trace those on pages that are not loaded.
  const buyerCount = Math.max(trace.buyerCount, query.data?.length ?? 0);
  const section = {
    title: t('traceability.buyerCount', { count: buyerCount }),
    accessory: (
      <Caption>
        {t('traceability.soldQty', { qty: formatQty(trace.soldQty, lot.unit) })}
      </Caption>
    ),
  };
  return (
    <QueryView query={query}>
      {buyers => (
        <>
          <CardList
            sections={[{ ...section, items: buyers }]}
            renderItem={buyer => <BuyerRow buyer={buyer} unit={lot.unit} />}
            emptyState={
              <EmptyState
                illustration="crate"
                title={t('traceability.noBuyersTitle')}
                message={t('traceability.noBuyersMessage')}
              />
            }
            pagedQuery={query}
          />
          {buyers.length > 0 && (
            <RecallListFooter
              lot={lot}
              plate={lot.plate ?? trace.appointment?.plate}
              fetchBuyers={query.fetchAllBuyers}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function SourceCards({ trace: { appointment, sources } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {appointment && (
        <RowCard>
          <ListRow
            leading={<IconAvatar icon={Truck} />}
            title={t('market.appointment')}
            caption={formatPlate(appointment.plate)}
            hasChevron
            onPress={() =>
              navigation.navigate('AppointmentDetail', {
                appointmentId: appointment.id,
              })
            }
          />
        </RowCard>
      )}
      <ProvenanceCard sources={sources} />
    </>
  );
}

/**
 * The details and the buyers of an owned or consigned lot. The details are its `summary` card,
 * profit, the cards in `children` and its certificates, above `footer`.
 */
export function LotTraceTabs({ lot, summary, footer, children }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('details');
  const query = useLotTraceQuery(lot);
  return (
    <>
      <Tabs
        options={['details', 'buyers'].map(value => ({
          value,
          label: t(`traceability.tabs.${value}`),
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'buyers' ? (
        <QueryView query={query}>
          {trace => <BuyerList lot={lot} trace={trace} />}
        </QueryView>
      ) : (
        <>
          <ScreenContent canRefresh>
            {summary}
            {query.data?.profit && !lot.voidedAt && (
              <LotProfitCard lot={lot} trace={query.data} />
            )}
            {children}
            <QueryView query={query} isInline>
              {trace => <SourceCards trace={trace} />}
            </QueryView>
          </ScreenContent>
          {footer}
        </>
      )}
    </>
  );
}
