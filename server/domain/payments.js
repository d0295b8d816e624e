export const ACCOUNT_KINDS = ['cash', 'wallet', 'bank', 'acquirer'];

/** The account that each method creates on first use. The app translates an unchanged `name`. */
export const DEFAULT_ACCOUNTS = {
  cash: { kind: 'cash', name: 'Cash drawer' },
  wechat: { kind: 'wallet', name: 'WeChat' },
  alipay: { kind: 'wallet', name: 'Alipay' },
  bank: { kind: 'bank', name: 'Bank account' },
  acquirer: { kind: 'acquirer', name: 'Merchant account' },
  other: { kind: 'wallet', name: 'Other' },
};

export const PAYMENT_METHODS = Object.keys(DEFAULT_ACCOUNTS);
export const MANUAL_PAYMENT_METHODS = PAYMENT_METHODS.filter(
  method => method !== 'acquirer',
);

/** The side of a counterparty's ledger that each order direction posts to. */
export const LEDGER_SIDES = { sale: 'receivable', purchase: 'payable' };
export const DIRECTIONS_BY_SIDE = { receivable: 'sale', payable: 'purchase' };
