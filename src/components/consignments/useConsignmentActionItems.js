import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { useConsignmentActionItemsQuery } from '../../api/consignments';
import { joinCaption } from '../../utils/formatNames';
import { TRADE_ACTION_AVATARS } from '../orders/useTradeActionItems';

export const CONSIGNMENT_ACTION_AVATARS = {
  consignment_to_settle: { icon: Truck, tone: 'warning' },
  settlement_to_confirm: TRADE_ACTION_AVATARS.order_to_confirm,
  settlement_disputed: TRADE_ACTION_AVATARS.order_disputed,
};

/** Returns one `{ id, kind, icon, tone, title, caption, cents, onPress }` for each waiting record. */
export function useConsignmentActionItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useConsignmentActionItemsQuery().data?.items ?? [];
  return items.map(({ kind, id, counterpartyName, amountCents, reason }) => ({
    id,
    kind,
    ...CONSIGNMENT_ACTION_AVATARS[kind],
    title: t(`consignments.actionItems.${kind}`),
    caption: joinCaption(counterpartyName, reason),
    cents: amountCents,
    onPress: () =>
      kind === 'consignment_to_settle'
        ? navigation.navigate('ConsignmentDetail', { consignmentId: id })
        : navigation.navigate('SettlementDetail', { settlementId: id }),
  }));
}
