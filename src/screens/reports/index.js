import { BudgetsScreen } from './budgets/BudgetsScreen';
import { PriceHistoryScreen } from './PriceHistoryScreen';
import { PriceProductsScreen } from './PriceProductsScreen';
import { RecordsScreen } from './RecordsScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportScreens = {
  Reports: ReportsScreen,
  Report: ReportScreen,
  ReportRecords: RecordsScreen,
  PriceProducts: PriceProductsScreen,
  PriceHistory: PriceHistoryScreen,
  Budgets: BudgetsScreen,
};
