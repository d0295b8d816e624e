import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { useOrderProvenanceQuery } from '../../../api/traceability';
import { IconAvatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { showActionMenu } from '../../../components/overlays/OptionSheet';
import { ProvenanceCard } from '../../../components/traceability/ProvenanceCard';
import { formatDate } from '../../../utils/formatDates';

function LotsLink({ lots }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('traceability.orderLots', { count: lots.length });

  function openLot({ id: lotId, consignmentId }) {
    navigation.navigate(consignmentId ? 'ConsignedLotDetail' : 'LotDetail', {
      lotId,
      consignmentId,
    });
  }

  function showLotMenu() {
    return showActionMenu({
      title,
      actions: lots.map(lot => ({
        key: lot.id,
        label: lot.productName,
        caption: t('traceability.receivedOn', {
          date: formatDate(lot.businessDate, 'monthDay'),
        }),
        icon: Package,
        onPress: () => openLot(lot),
      })),
    });
  }

  return (
    <RowCard>
      <ListRow
        leading={<IconAvatar icon={Package} />}
        title={title}
        caption={t('traceability.orderLotsHint')}
        hasChevron
        onPress={lots.length > 1 ? showLotMenu : () => openLot(lots[0])}
      />
    </RowCard>
  );
}

export function OrderProvenance({ order }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useOrderProvenanceQuery(order);
  if (data) {
    return (
      <>
        <ProvenanceCard sources={data.sources} />
        {data.lots.length > 0 && <LotsLink lots={data.lots} />}
      </>
    );
  }
  // The sync banner already reports a missing connection.
  return error && error.code !== 'connection_failed' ? (
    <Notice
      tone="neutral"
      message={t('traceability.provenanceFailed')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  ) : null;
}
