import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { useConsignmentQuery } from '../../../api/consignments';
import { IconAvatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { LotTraceTabs } from '../../../components/traceability/LotTraceTabs';
import { joinCaption } from '../../../utils/formatNames';
import { LotCard } from '../LotProgress';

function ConsignedLotDetail({ consignment, lotId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: consignmentId, businessDate, plate, closedAt } = consignment;
  const lot = consignment.lots.find(({ id }) => id === lotId);
  if (!lot) {
    return (
      <ScreenContent canRefresh>
        <Notice tone="neutral" message={t('errors.not_found')} />
      </ScreenContent>
    );
  }
  return (
    <LotTraceTabs
      lot={{ ...lot, consignment, consignmentId, businessDate, plate }}
      summary={<LotCard lot={lot} isClosed={Boolean(closedAt)} />}
    >
      <RowCard>
        <ListRow
          leading={<IconAvatar icon={Handshake} />}
          title={t('traceability.receiptTypes.consignment')}
          caption={joinCaption(
            consignment.number,
            consignment.counterpartyName,
          )}
          hasChevron
          onPress={() =>
            navigation.navigate('ConsignmentDetail', { consignmentId })
          }
        />
      </RowCard>
    </LotTraceTabs>
  );
}

export function ConsignedLotDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('stock.lot.title')} />
      <SyncBanner />
      <QueryView query={useConsignmentQuery(params.consignmentId)}>
        {consignment => (
          <ConsignedLotDetail consignment={consignment} lotId={params.lotId} />
        )}
      </QueryView>
    </Screen>
  );
}
