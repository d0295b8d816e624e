// An action item is `{ id, icon, tone, title, caption, cents, onPress }`; `cents` is optional.
import { countDaysBetween } from '@dawnstall/domain/dates';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { deriveStockFlag } from '@dawnstall/domain/stock';
import { useNavigation } from '@react-navigation/native';
import { groupBy, keyBy, partition, sortBy } from 'es-toolkit';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailOpen from 'lucide-react-native/icons/mail-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { createPendingOrder } from '../../api/pending/orders';
import { useProductsQuery } from '../../api/products';
import { useConsignmentActionItems } from '../../components/consignments/useConsignmentActionItems';
import { formatQueueError } from '../../components/formatQueueItem';
import { useTradeActionItems } from '../../components/orders/useTradeActionItems';
import { usePlanActionItems } from '../../components/plan/usePlanActionItems';
import { useQueueItems } from '../../store/offlineQueue';
import { useSessionStore } from '../../store/session';
import { formatQty } from '../../utils/formatNumbers';
import {
  useBudgetActionItems,
  useLossRateActionItems,
} from './useBudgetActionItems';

const MAX_ITEMS_PER_KIND = 3;

/** Keeps one kind from hiding the others: its last row stands for the remainder and calls `openList`. */
function useLimitedItems(kind, items, openList) {
  const { t } = useTranslation();
  if (items.length <= MAX_ITEMS_PER_KIND) {
    return items;
  }
  const leadingItems = items.slice(0, MAX_ITEMS_PER_KIND - 1);
  const [{ icon, tone }] = items;
  const title = t(`home.actionItems.remainders.${kind}`, {
    itemCount: items.length - leadingItems.length,
  });
  return [...leadingItems, { id: kind, icon, tone, title, onPress: openList }];
}

function useQueueActionItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openQueue = () => navigation.navigate('SyncQueue');
  const items = useQueueItems(item => item.error).map(item => ({
    id: `rejected/${item.id}`,
    icon: CloudAlert,
    tone: 'error',
    title: t(`home.actionItems.rejected.${item.type}`),
    caption: formatQueueError(item),
    cents:
      item.type === 'sale'
        ? createPendingOrder(item).totalCents
        : item.body.amountCents,
    onPress: openQueue,
  }));
  return useLimitedItems('rejected', items, openQueue);
}

function useInvitationActionItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useSessionStore(state => state.invitations).map(invitation => ({
    id: `invitation/${invitation.id}`,
    icon: MailOpen,
    tone: 'info',
    title: invitation.businessName,
    caption: t(`staff.invitedAs.${invitation.permission}`),
    onPress: () => navigation.navigate('Profile'),
  }));
}

function useStockActionItems(today) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const products = useProductsQuery().data;
  const { oversold = [], ageing = [] } = useMemo(
    () =>
      groupBy(
        (products ?? []).filter(product => !product.archived),
        product => deriveStockFlag(product, today),
      ),
    [products, today],
  );
  const openStock = () => navigation.navigate('Stock');
  const createItem = ({ id, name }) => ({
    id: `product/${id}`,
    title: name,
    onPress: () => navigation.navigate('ProductDetail', { productId: id }),
  });
  const oversoldItems = oversold.map(product => ({
    ...createItem(product),
    icon: TriangleAlert,
    tone: 'error',
    caption: t('home.actionItems.oversold', {
      qty: formatQty(serializeQty(-parseQty(product.onHand)), product.unit),
    }),
  }));
  const ageingItems = sortBy(ageing, ['oldestLotDate']).map(product => ({
    ...createItem(product),
    icon: Hourglass,
    tone: 'warning',
    caption: t('stock.sellFirst', {
      count: countDaysBetween(product.oldestLotDate, today),
    }),
  }));
  return [
    ...useLimitedItems('oversold', oversoldItems, openStock),
    ...useLimitedItems('ageing', ageingItems, openStock),
  ];
}

function useWalkInActionItems({ saleCount, dueCents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const walkIn = useCounterpartiesQuery().data?.find(
    ({ isWalkIn }) => isWalkIn,
  );
  const item = {
    id: 'walkIn',
    icon: HandCoins,
    tone: 'success',
    title: t('home.actionItems.toCollect'),
    caption: t('home.actionItems.walkInSales', { count: saleCount }),
    cents: dueCents,
    onPress: () =>
      navigation.navigate('Trade', {
        direction: 'sale',
        status: 'unpaid',
        counterpartyId: walkIn.id,
      }),
  };
  return walkIn && saleCount > 0 ? [item] : [];
}

function useOverdueActionItems(side, debts) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counterparties = useCounterpartiesQuery().data;
  const counterpartiesById = useMemo(
    () => keyBy(counterparties ?? [], ({ id }) => id),
    [counterparties],
  );
  const items = debts
    .filter(({ counterpartyId }) => counterpartyId in counterpartiesById)
    .map(({ counterpartyId, overdueDays, overdueCents }) => ({
      id: `${side}/${counterpartyId}`,
      icon: Clock,
      tone: side === 'receivable' ? 'warning' : 'info',
      title: counterpartiesById[counterpartyId].name,
      caption: t(`home.actionItems.overdue.${side}`, { count: overdueDays }),
      cents: overdueCents,
      onPress: () =>
        navigation.navigate('CounterpartyDetail', { counterpartyId }),
    }));
  return useLimitedItems(side, items, () =>
    navigation.navigate('Counterparties', { side }),
  );
}

function useLimitActionItems() {
  const navigation = useNavigation();
  const openBudgets = () => navigation.navigate('Budgets');
  return [
    ...useLossRateActionItems(),
    ...useLimitedItems('budgets', useBudgetActionItems(), openBudgets),
  ];
}

/** Only the consignments to settle have a list of their own to stand for the remainder. */
function useLimitedConsignmentItems() {
  const navigation = useNavigation();
  const [consignmentItems, settlementItems] = partition(
    useConsignmentActionItems(),
    ({ kind }) => kind === 'consignment_to_settle',
  );
  return [
    ...settlementItems,
    ...useLimitedItems('consignments', consignmentItems, () =>
      navigation.navigate('Consignments', { tab: 'closed' }),
    ),
  ];
}

/** Returns every action item, the most urgent kind first. */
export function useActionItems(summary) {
  return [
    ...useQueueActionItems(),
    ...usePlanActionItems(),
    ...useWalkInActionItems(summary.unpaidWalkInSales),
    ...useTradeActionItems(),
    ...useLimitedConsignmentItems(),
    ...useInvitationActionItems(),
    ...useLimitActionItems(),
    ...useOverdueActionItems('receivable', summary.overdueCustomers),
    ...useOverdueActionItems('payable', summary.overdueSuppliers),
    ...useStockActionItems(summary.businessDate),
  ];
}
