export { getPriceReport } from './price-report.js';
export { getProfitReport } from './profit-report.js';
export {
  getExpenseReport,
  getLossReport,
  getPurchaseReport,
  getSalesReport,
} from './ranked-reports.js';
export { listReportRecords } from './records.js';
