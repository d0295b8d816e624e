import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useTradeActionItemsQuery } from '../../api/linkedTrades';

export const TRADE_ACTION_AVATARS = {
  order_to_confirm: { icon: ClipboardCheck, tone: 'info' },
  payment_to_accept: { icon: HandCoins, tone: 'success' },
  order_disputed: { icon: MessageSquareWarning, tone: 'error' },
  stock_to_remove: { icon: PackageMinus, tone: 'warning' },
  payment_without_account: { icon: Wallet, tone: 'neutral' },
};

/** Returns one `{ id, icon, tone, title, caption, cents, onPress }` for each kind of waiting record. */
export function useTradeActionItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useTradeActionItemsQuery().data?.groups ?? [];
  const formatNames = ([name, ...otherNames]) =>
    otherNames.length > 0
      ? t('linkedTrades.moreNames', { name, otherCount: otherNames.length })
      : name;
  return groups.map(({ kind, itemCount, totalCents, items }) => ({
    id: kind,
    ...TRADE_ACTION_AVATARS[kind],
    title: t(`linkedTrades.actionItems.${kind}`, { count: itemCount }),
    caption: formatNames(uniq(items.map(item => item.counterpartyName))),
    cents: totalCents,
    onPress: () =>
      itemCount === 1 && items[0].orderNumber
        ? navigation.navigate('OrderDetail', { orderId: items[0].id })
        : navigation.navigate('TradeActionItems', { kind }),
  }));
}
