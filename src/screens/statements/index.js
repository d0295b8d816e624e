import { StatementImageScreen } from './image/StatementImageScreen';
import { StatementScreen } from './StatementScreen';

export const statementScreens = {
  Statement: StatementScreen,
  StatementImage: StatementImageScreen,
};
