import CircleCheck from 'lucide-react-native/icons/circle-check';
import Truck from 'lucide-react-native/icons/truck';
import { CONSIGNMENT_ACTION_AVATARS } from '../../../components/consignments/useConsignmentActionItems';

const SETTLEMENT = {
  getDestination: settlementId => ['SettlementDetail', { settlementId }],
};

export const consignmentNotificationTypes = {
  consignment_shared: {
    icon: Truck,
    tone: 'info',
    getDestination: consignmentId => ['ConsignmentDetail', { consignmentId }],
  },
  settlement_received: {
    ...SETTLEMENT,
    ...CONSIGNMENT_ACTION_AVATARS.settlement_to_confirm,
  },
  settlement_confirmed: { ...SETTLEMENT, icon: CircleCheck, tone: 'success' },
  settlement_disputed: {
    ...SETTLEMENT,
    ...CONSIGNMENT_ACTION_AVATARS.settlement_disputed,
  },
};
