import { OrderHistoryScreen } from './OrderHistoryScreen';
import { VerifyRecordsScreen } from './VerifyRecordsScreen';

export const verificationScreens = {
  OrderHistory: OrderHistoryScreen,
  VerifyRecords: VerifyRecordsScreen,
};
