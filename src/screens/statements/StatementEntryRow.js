import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/lists/ListRow';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';
import { EntryDetails } from './EntryDetails';
import {
  countEntryDetails,
  formatEntryReference,
  formatEntryTitle,
} from './formatEntries';
import { formatBalance } from './formatStatement';

const BADGES_BY_LINK_STATUS = {
  pending: { labelKey: 'orders.statuses.to_confirm', tone: 'warning' },
  disputed: { labelKey: 'orders.statuses.disputed', tone: 'error' },
};
const RECEIVED_LINK_STATUSES = ['pending', 'disputed', 'confirmed'];

/** Of a seller's records, a buyer can open only the orders that it received. */
function findRoute({ method, sourceId, orderId, linkStatus }, isSellerEntry) {
  if (method) {
    return isSellerEntry ? null : ['PaymentDetail', { paymentId: sourceId }];
  }
  const isReadable =
    !isSellerEntry || RECEIVED_LINK_STATUSES.includes(linkStatus);
  return orderId && isReadable ? ['OrderDetail', { orderId }] : null;
}

export function StatementEntryRow({ entry, isSellerEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, linkStatus, amountCents, balanceCents } = entry;
  const route = findRoute(entry, isSellerEntry);
  const badge =
    isSellerEntry && kind === 'order' && BADGES_BY_LINK_STATUS[linkStatus];
  return (
    <Touchable onPress={route && (() => navigation.navigate(...route))}>
      <ListRow
        title={formatEntryTitle(entry)}
        caption={formatEntryReference(entry)}
        badge={badge && <Badge label={t(badge.labelKey)} tone={badge.tone} />}
      >
        <Amount
          cents={amountCents}
          color={amountCents < 0 ? 'success' : 'text'}
          hasPlusSign
        />
        <Caption>{formatBalance(balanceCents)}</Caption>
      </ListRow>
      {countEntryDetails(entry) > 0 && (
        <Column gap="xs" style={styles.details}>
          <EntryDetails entry={entry} />
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
});
