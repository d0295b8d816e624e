import { BlockedBusinessesScreen } from './BlockedBusinessesScreen';
import { CounterpartiesScreen } from './CounterpartiesScreen';
import { CounterpartyDetailScreen } from './CounterpartyDetailScreen';
import { CounterpartyFormScreen } from './CounterpartyFormScreen';

export const counterpartyScreens = {
  BlockedBusinesses: BlockedBusinessesScreen,
  Counterparties: CounterpartiesScreen,
  CounterpartyDetail: CounterpartyDetailScreen,
  CounterpartyForm: CounterpartyFormScreen,
};
