import { CounterpartiesScreen } from './CounterpartiesScreen';
import { CounterpartyFormScreen } from './CounterpartyFormScreen';

export const counterpartyScreens = {
  Counterparties: CounterpartiesScreen,
  CounterpartyForm: CounterpartyFormScreen,
};
