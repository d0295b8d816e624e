import { useNavigation } from '@react-navigation/native';
import { uniq, uniqBy } from 'es-toolkit';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useConsignedLotsQuery,
  useConsignmentsQuery,
} from '../../api/consignments';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { Column } from '../Stack';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';

/** Opens the consignment list at `tab`. `names` has the other party of each open consignment, and is the default `caption`. */
function LinkPanel({ tab, names, caption }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [name, ...otherNames] = uniq(names);
  const namesText =
    otherNames.length > 0
      ? t('linkedTrades.moreNames', { name, otherCount: otherNames.length })
      : name;
  return (
    <Touchable
      onPress={() => navigation.navigate('Consignments', { tab })}
      style={styles.panel}
    >
      <Truck size={sizes.iconLarge} color={colors.warning} />
      <Column gap="xxs" isFlexible>
        <Text variant="label">
          {name
            ? t('consignments.sellingCount', { count: names.length })
            : t('consignments.noneSelling')}
        </Text>
        <Caption numberOfLines={caption ? undefined : 2}>
          {caption ?? namesText ?? t('consignments.linkHint')}
        </Caption>
      </Column>
      <ChevronRight size={sizes.icon} color={colors.textSecondary} />
    </Touchable>
  );
}

/** Appears while the stall has an open consignment, and always with `isPinned`. */
export function ReceivedConsignmentsLink({ isPinned, caption }) {
  const lots = useConsignedLotsQuery().data ?? [];
  const names = uniqBy(lots, lot => lot.consignmentId).map(
    lot => lot.consignorName,
  );
  return isPinned || names.length > 0 ? (
    <LinkPanel tab="open" names={names} caption={caption} />
  ) : null;
}

/** Appears while a stall shares an open consignment with this business. */
export function SentConsignmentsLink() {
  const consignments =
    useConsignmentsQuery({ role: 'consignor', status: 'open' }).data ?? [];
  const names = consignments.map(consignment => consignment.counterpartyName);
  return names.length > 0 ? <LinkPanel tab="sent" names={names} /> : null;
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: tones.warning.background,
    borderRadius: radii.card,
  },
});
