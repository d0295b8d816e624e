import { isIncomingOrder } from '@dawnstall/domain/orders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../store/session';
import { spacing } from '../../theme';
import { formatInstant } from '../../utils/formatDates';
import { formatCounterpartyName, joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { formatLineSummary, formatOrderNumber } from '../../utils/formatOrders';
import { Amount } from '../Amount';
import { Badge } from '../Badge';
import { useFlexibleTextStyle } from '../lists/ListRow';
import { Row } from '../Stack';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';
import { OrderStatusBadge } from './OrderStatusBadge';

/** `shouldMarkPurchase` is for a list that mixes sales and purchases. */
export function OrderRow({ order, shouldMarkPurchase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const textStyle = useFlexibleTextStyle();
  const color = order.status === 'cancelled' ? 'textSecondary' : 'text';
  return (
    <Touchable
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.row}
    >
      <Row canWrap style={styles.line}>
        <Row style={textStyle}>
          {shouldMarkPurchase && order.direction === 'purchase' && (
            <View>
              <Badge tone="info" label={t('orders.purchaseBadge')} />
            </View>
          )}
          <Text variant="name" color={color} numberOfLines={1}>
            {formatCounterpartyName(order.counterparty)}
          </Text>
        </Row>
        <Amount cents={order.totalCents} variant="title" color={color} />
      </Row>
      <Row canWrap style={styles.line}>
        <Text
          variant="label"
          weight="regular"
          color={color}
          numberOfLines={1}
          style={textStyle}
        >
          {formatLineSummary(order)}
        </Text>
        {order.dueCents > 0 && !isIncomingOrder(order) && (
          <Text variant="label" color="warning" style={styles.due}>
            {t('orders.amountDue', { amount: formatAmount(order.dueCents) })}
          </Text>
        )}
      </Row>
      <Row isSpread canWrap gap="xs">
        <Caption>
          {joinCaption(
            formatOrderNumber(order),
            formatInstant(order.occurredAt, business, 'time'),
          )}
        </Caption>
        <OrderStatusBadge order={order} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  line: { justifyContent: 'flex-end', rowGap: spacing.xxs },
  due: { flexShrink: 0 },
});
