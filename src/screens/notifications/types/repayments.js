import Undo2 from 'lucide-react-native/icons/undo-2';

const getDestination = counterpartyId => [
  'CounterpartyDetail',
  { counterpartyId },
];

export const repaymentNotificationTypes = {
  refund_recorded: { icon: Undo2, tone: 'info', getDestination },
  refund_reversed: { icon: Undo2, tone: 'warning', getDestination },
};
