import { OpeningBalancesScreen } from './OpeningBalancesScreen';
import { PaymentDetailScreen } from './PaymentDetailScreen';
import { RepaymentScreen } from './RepaymentScreen';

export const repaymentScreens = {
  OpeningBalances: OpeningBalancesScreen,
  PaymentDetail: PaymentDetailScreen,
  Repayment: RepaymentScreen,
};
