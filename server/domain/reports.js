/** What each ranked report can be grouped by. The first is its default. */
export const REPORT_DIMENSIONS = {
  sales: ['product', 'customer', 'member'],
  losses: ['stage', 'reason', 'product', 'supplier'],
  expenses: ['category', 'stage'],
  purchases: ['supplier', 'product'],
};

/** The key of the row for the records that have no product, supplier or stage. */
export const NO_KEY = 'none';

/** The expense category of the commission and fees that a consignor's settlements deduct. */
export const SETTLEMENT_CATEGORY = 'consignment_charges';

/** The signed lines that add up to profit. `excluded` takes sales back out of it. */
export const PROFIT_SECTIONS = {
  netSales: ['sales', 'sale_credits', 'waivers'],
  excluded: ['consigned_sales', 'off_inventory_sales', 'oversold_sales'],
  costs: [
    'cost_of_goods',
    'losses',
    'expenses',
    'consignment_charges',
    'opening_waivers',
  ],
  income: ['commission', 'other_income', 'supplier_waivers'],
  adjustments: ['count_gains', 'cost_adjustments', 'cash_differences'],
};
export const PROFIT_LINES = Object.values(PROFIT_SECTIONS).flat();
