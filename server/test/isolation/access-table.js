// The specification of who may call what. It must not import the server's capabilities or read a
// route's `x-access`, or the tests would compare the implementation with itself.
export const ANYONE = 'anyone';
export const PROVIDER = 'provider';
export const SIGNED_IN_USER = 'signed-in user';
export const EVERY_MEMBER = ['owner', 'manager', 'clerk'];
const OWNER_AND_MANAGER = ['owner', 'manager'];
const OWNER = ['owner'];

/** Each pattern matches `METHOD /path`, and the first match applies. */
const ACCESS_RULES = [
  // Sign-in, the health check and the public receipt and settlement pages.
  [/^POST \/auth\/(code|verify)$/, ANYONE],
  [/^GET \/(health|[rs]\/{token})$/, ANYONE],
  [/^GET \/r\/{token}\/certificates\/{id}$/, ANYONE],
  // Webhooks, which carry a signature instead of a token.
  [/^POST \/hooks\//, PROVIDER],
  // The user's own account.
  [/ \/(auth\/session|profile|invitations)\b/, SIGNED_IN_USER],
  [/^POST \/businesses$|^GET \/uploads\//, SIGNED_IN_USER],
  // Every member may leave, record an expense and see how near the plan's limits are.
  [/^POST \/(businesses\/current\/leave|finance-entries)$/, EVERY_MEMBER],
  [/^GET \/(finance-categories|plan)$/, EVERY_MEMBER],
  // Home, which omits the finance fields for a clerk.
  [/^GET \/reports\/summary$/, EVERY_MEMBER],
  // Staff, plan, onboarding, bank link and business settings.
  [
    / \/(members|plan|subscriptions|onboarding|bank-links?|businesses)\b/,
    OWNER,
  ],
  [/^POST \/chain\/acknowledge$/, OWNER],
  // Delete, archive, void, reverse, credit notes, settlements and import.
  [/^DELETE |\/(archive|void|reverse|refund)$/, OWNER_AND_MANAGER],
  [/\/(credit-notes|settlements|imports?)\b/, OWNER_AND_MANAGER],
  // A clerk receives a consignment and records its fees, but decides nothing about its account.
  [/^PATCH \/consignments\//, OWNER_AND_MANAGER],
  [
    /\/consignments\/{id}\/(close|reopen|share|unshare|block|settlement-preview)$/,
    OWNER_AND_MANAGER,
  ],
  // Crate types set deposit rates.
  [/^(POST|PATCH) \/crate-types\b/, OWNER_AND_MANAGER],
  // Refunds pay money out, and an opening balance is a debt without a sale.
  [/\/(refunds|opening-balance)$/, OWNER_AND_MANAGER],
  // Blocking a sender, which hides its orders as archiving would.
  [/\/(block-sender|blocked-businesses)$/, OWNER_AND_MANAGER],
  // The total of all debts, which is a finance figure.
  [/ \/ageing\/totals$/, OWNER_AND_MANAGER],
  // Budgets, which show spending and stock value.
  [/ \/budgets$/, OWNER_AND_MANAGER],
  // Finance, reports and export.
  [
    / \/(accounts|ledger|finance|day-closes|reports|exports?)\b/,
    OWNER_AND_MANAGER,
  ],
  // Sales, payments, crate returns, stock, losses, products, counterparties and appointments.
  [/./, EVERY_MEMBER],
];

/** Returns `ANYONE`, `PROVIDER`, `SIGNED_IN_USER` or the list of permissions that may call the route. */
export function getExpectedAccess(routeName) {
  return ACCESS_RULES.find(([pattern]) => pattern.test(routeName))[1];
}
