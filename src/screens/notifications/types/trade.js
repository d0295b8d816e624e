import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { TRADE_ACTION_AVATARS } from '../../../components/orders/useTradeActionItems';

const ORDER = { getDestination: orderId => ['OrderDetail', { orderId }] };
const COUNTERPARTY = {
  getDestination: counterpartyId => ['CounterpartyDetail', { counterpartyId }],
};

export const tradeNotificationTypes = {
  order_received: { ...ORDER, ...TRADE_ACTION_AVATARS.order_to_confirm },
  order_confirmed: { ...ORDER, icon: CircleCheck, tone: 'success' },
  order_disputed: { ...ORDER, ...TRADE_ACTION_AVATARS.order_disputed },
  order_cancelled: { ...ORDER, icon: Ban, tone: 'warning' },
  payment_recorded: { ...COUNTERPARTY, icon: Banknote, tone: 'success' },
  payment_reported: {
    ...COUNTERPARTY,
    ...TRADE_ACTION_AVATARS.payment_to_accept,
  },
  payment_accepted: { ...COUNTERPARTY, icon: CircleCheck, tone: 'success' },
  payment_rejected: { ...COUNTERPARTY, icon: CircleX, tone: 'error' },
  payment_reversed: { ...COUNTERPARTY, icon: Undo2, tone: 'warning' },
  link_removed: { ...COUNTERPARTY, icon: Unlink, tone: 'neutral' },
};
