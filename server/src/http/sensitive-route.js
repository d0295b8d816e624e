/** Restricts `route` to the owner, and keeps its response out of the phone's HTTP cache. */
export function createSensitiveRoute(route) {
  return {
    ...route,
    access: 'manageBusiness',
    handle(context, request) {
      request.honoContext.header('Cache-Control', 'no-store');
      return route.handle(context, request);
    },
  };
}
