import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { formatRemainingQty } from '../../../components/consignments/consignedProducts';
import { DetailRow, SplitRow } from '../../../components/lists/ListRow';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { Column, Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatPlate } from '../../../components/vehicles/formatPlate';
import { useToday } from '../../../store/session';
import { sizes, spacing } from '../../../theme';
import { formatRelativeDate } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { formatAmount, formatQty } from '../../../utils/formatNumbers';
import { formatAmountLabel, listLotParts } from '../formatConsignments';
import { PartsBar } from '../LotProgress';
import { ConsignmentStatusBadge } from '../StatusBadges';

const MAX_VISIBLE_LOT_COUNT = 3;

function LotLine({ lot, isClosed }) {
  const { t } = useTranslation();
  return (
    <Row>
      <ProductAvatar
        product={{ name: lot.productName }}
        size={sizes.avatarSmall}
      />
      <Column gap="xs" isFlexible>
        <Row isSpread canWrap gap="xs">
          <Text variant="label" numberOfLines={1}>
            {lot.productName}
          </Text>
          <Caption>
            {isClosed
              ? t('consignments.qtySold', {
                  qty: formatQty(lot.soldQty, lot.unit),
                })
              : formatRemainingQty(lot)}
          </Caption>
        </Row>
        <PartsBar lot={lot} parts={listLotParts(lot, isClosed)} />
      </Column>
    </Row>
  );
}

export function ConsignmentRow({ consignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {
    id: consignmentId,
    number,
    plate,
    lots,
    totals,
    role,
    status,
  } = consignment;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('ConsignmentDetail', { consignmentId })
      }
      style={styles.row}
    >
      <Column gap="xxs">
        <SplitRow
          trailing={<ConsignmentStatusBadge consignment={consignment} />}
        >
          <Text variant="title" numberOfLines={2}>
            {consignment.counterpartyName}
          </Text>
        </SplitRow>
        <Caption>
          {joinCaption(
            formatRelativeDate(consignment.businessDate, today),
            plate && formatPlate(plate),
            number,
          )}
        </Caption>
      </Column>
      {lots.slice(0, MAX_VISIBLE_LOT_COUNT).map(lot => (
        <LotLine key={lot.id} lot={lot} isClosed={status !== 'open'} />
      ))}
      {lots.length > MAX_VISIBLE_LOT_COUNT && (
        <Caption>
          {t('consignments.moreLots', {
            count: lots.length - MAX_VISIBLE_LOT_COUNT,
          })}
        </Caption>
      )}
      {totals && (
        <DetailRow
          label={formatAmountLabel(
            totals.amountCents,
            role,
            status === 'settled',
          )}
        >
          <Amount
            cents={Math.abs(totals.amountCents)}
            variant="title"
            color={totals.amountCents < 0 ? 'warning' : 'primary'}
          />
        </DetailRow>
      )}
      {Boolean(consignment.dueCents) && (
        <Text variant="label" color="warning" align="right" style={styles.due}>
          {t('orders.amountDue', {
            amount: formatAmount(Math.abs(consignment.dueCents)),
          })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, padding: spacing.lg },
  due: { marginTop: -spacing.sm },
});
