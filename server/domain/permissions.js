export const BUSINESS_ROLES = ['supplier', 'distributor', 'buyer'];
/** The permissions that an owner can grant. */
export const STAFF_PERMISSIONS = ['manager', 'clerk'];
export const PERMISSIONS = ['owner', ...STAFF_PERMISSIONS];

const PERMISSIONS_BY_CAPABILITY = {
  trade: ['owner', 'manager', 'clerk'],
  viewFinance: ['owner', 'manager'],
  manageRecords: ['owner', 'manager'],
  manageBusiness: ['owner'],
};

export function hasCapability(permission, capability) {
  return PERMISSIONS_BY_CAPABILITY[capability].includes(permission);
}

/** A clerk may cancel or correct only their own order, and only if it has never had a payment. */
export function canCancelOrder({ permission, userId }, order) {
  return (
    hasCapability(permission, 'manageRecords') ||
    (order.createdBy === userId && order.payments.length === 0)
  );
}
