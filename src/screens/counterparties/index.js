import { CounterpartiesScreen } from './CounterpartiesScreen';
import { CounterpartyDetailScreen } from './CounterpartyDetailScreen';
import { CounterpartyFormScreen } from './CounterpartyFormScreen';

export const counterpartyScreens = {
  Counterparties: CounterpartiesScreen,
  CounterpartyDetail: CounterpartyDetailScreen,
  CounterpartyForm: CounterpartyFormScreen,
};
