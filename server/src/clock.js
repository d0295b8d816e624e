export const systemClock = {
  /** Returns the current instant as an ISO 8601 string. */
  getInstant: () => new Date().toISOString(),
};
