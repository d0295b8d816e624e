import { useNavigation } from '@react-navigation/native';
import { uniq, uniqBy } from 'es-toolkit';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import {
  useConsignedLotsQuery,
  useConsignmentsQuery,
} from '../../api/consignments';
import { IconAvatar } from '../Avatar';
import { RowCard } from '../Card';
import { ListRow } from '../lists/ListRow';

/** Opens the consignment list at `tab`. `names` has the other party of each open consignment. */
function LinkRow({ tab, names }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [name, ...otherNames] = uniq(names);
  return (
    <RowCard>
      <ListRow
        leading={<IconAvatar icon={Truck} tone="warning" />}
        title={
          name
            ? t('consignments.sellingCount', { count: names.length })
            : t('consignments.title')
        }
        caption={
          otherNames.length > 0
            ? t('linkedTrades.moreNames', {
                name,
                otherCount: otherNames.length,
              })
            : (name ?? t('consignments.linkHint'))
        }
        onPress={() => navigation.navigate('Consignments', { tab })}
        hasChevron
      />
    </RowCard>
  );
}

/** Appears while the stall has an open consignment, and always with `isPinned`. */
export function ReceivedConsignmentsLink({ isPinned }) {
  const lots = useConsignedLotsQuery().data ?? [];
  const names = uniqBy(lots, lot => lot.consignmentId).map(
    lot => lot.consignorName,
  );
  return isPinned || names.length > 0 ? (
    <LinkRow tab="open" names={names} />
  ) : null;
}

/** Appears while a stall shares an open consignment with this business. */
export function SentConsignmentsLink() {
  const consignments =
    useConsignmentsQuery({ role: 'consignor', status: 'open' }).data ?? [];
  const names = consignments.map(consignment => consignment.counterpartyName);
  return names.length > 0 ? <LinkRow tab="sent" names={names} /> : null;
}
