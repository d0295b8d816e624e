const WRITE_ROUTE_NAME =
  /Form$|^(NewSale|OpeningBalances|ReceiveStock|StarterCatalogue)$/;

/** Returns whether the route adds or changes a record other than a payment. */
export function isWriteRoute(routeName) {
  return WRITE_ROUTE_NAME.test(routeName);
}

/** Returns whether the member's read-only status in `business` closes the route. */
export function isRouteLocked(routeName, business) {
  return Boolean(business.isReadOnly) && isWriteRoute(routeName);
}
