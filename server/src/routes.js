import { auditRoutes } from './modules/audit/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { budgetRoutes } from './modules/budgets/routes.js';
import { businessRoutes } from './modules/businesses/routes.js';
import { consignmentRoutes } from './modules/consignments/routes.js';
import { settlementRoutes } from './modules/consignments/settlement-routes.js';
import { correctionRoutes } from './modules/corrections/routes.js';
import { counterpartyRoutes } from './modules/counterparties/routes.js';
import { counterpartyHistoryRoutes } from './modules/counterparty-history/routes.js';
import { crateHolderRoutes } from './modules/crate-holders/routes.js';
import { crateMovementRoutes } from './modules/crate-movements/routes.js';
import { crateRoutes } from './modules/crates/routes.js';
import { dayCloseRoutes } from './modules/day-closes/routes.js';
import { spreadsheetRoutes } from './modules/exports/download-routes.js';
import { exportRoutes } from './modules/exports/routes.js';
import { financeRoutes } from './modules/finance/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { importRoutes } from './modules/imports/routes.js';
import { stockCountRoutes } from './modules/inventory/count-routes.js';
import { lossRoutes } from './modules/inventory/loss-routes.js';
import { receiptRoutes } from './modules/inventory/receipt-routes.js';
import { inventoryRoutes } from './modules/inventory/routes.js';
import { ledgerRoutes } from './modules/ledger/routes.js';
import { marketRoutes } from './modules/market/routes.js';
import { memberRoutes } from './modules/members/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { onboardingRoutes } from './modules/onboarding/routes.js';
import { orderRoutes } from './modules/orders/routes.js';
import { collectionRoutes } from './modules/payment-collections/routes.js';
import { planRoutes } from './modules/plans/routes.js';
import { productRoutes } from './modules/products/routes.js';
import { publicReceiptRoutes } from './modules/receipts/routes.js';
import { repaymentRoutes } from './modules/repayments/routes.js';
import { periodReportRoutes } from './modules/reports/period-routes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { publicSettlementRoutes } from './modules/settlement-pages/routes.js';
import { statementRoutes } from './modules/statements/routes.js';
import { suggestionRoutes } from './modules/suggestions/routes.js';
import { traceabilityRoutes } from './modules/traceability/routes.js';
import { linkedTradeRoutes } from './modules/trades/link-routes.js';
import { paymentRoutes } from './modules/trades/payment-routes.js';
import { tradeRoutes } from './modules/trades/routes.js';
import { uploadRoutes } from './modules/uploads/routes.js';

export const routes = [
  ...auditRoutes,
  ...authRoutes,
  ...budgetRoutes,
  ...businessRoutes,
  ...consignmentRoutes,
  ...settlementRoutes,
  ...correctionRoutes,
  ...counterpartyRoutes,
  ...counterpartyHistoryRoutes,
  ...crateHolderRoutes,
  ...crateMovementRoutes,
  ...crateRoutes,
  ...dayCloseRoutes,
  ...spreadsheetRoutes,
  ...exportRoutes,
  ...financeRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...stockCountRoutes,
  ...lossRoutes,
  ...receiptRoutes,
  ...inventoryRoutes,
  ...ledgerRoutes,
  ...marketRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...onboardingRoutes,
  ...orderRoutes,
  ...collectionRoutes,
  ...planRoutes,
  ...productRoutes,
  ...publicReceiptRoutes,
  ...repaymentRoutes,
  ...periodReportRoutes,
  ...reportRoutes,
  ...publicSettlementRoutes,
  ...statementRoutes,
  ...suggestionRoutes,
  ...traceabilityRoutes,
  ...linkedTradeRoutes,
  ...paymentRoutes,
  ...tradeRoutes,
  ...uploadRoutes,
];
