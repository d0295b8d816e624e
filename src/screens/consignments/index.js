import { ChargeFormScreen } from './charges/ChargeFormScreen';
import { ConsignedLotDetailScreen } from './detail/ConsignedLotDetailScreen';
import { ConsignmentDetailScreen } from './detail/ConsignmentDetailScreen';
import { ConsignmentFormScreen } from './form/ConsignmentFormScreen';
import { ConsignmentsScreen } from './list/ConsignmentsScreen';
import { SettlementDetailScreen } from './settlement/SettlementDetailScreen';
import { SettlementFormScreen } from './settlement/SettlementFormScreen';
import { SettlementImageScreen } from './settlement/SettlementImageScreen';

export const consignmentScreens = {
  ConsignedLotDetail: ConsignedLotDetailScreen,
  ConsignmentChargeForm: ChargeFormScreen,
  ConsignmentDetail: ConsignmentDetailScreen,
  ConsignmentForm: ConsignmentFormScreen,
  Consignments: ConsignmentsScreen,
  SettlementDetail: SettlementDetailScreen,
  SettlementForm: SettlementFormScreen,
  SettlementImage: SettlementImageScreen,
};
