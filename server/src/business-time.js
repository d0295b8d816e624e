import { tzOffset } from '@date-fns/tz';
import { calculateBusinessDate } from '@dawnstall/domain/dates';

// A lookup formats a date through Intl, which is slow. An offset changes only on a whole minute.
const latestOffsetsByTimeZone = new Map();

export function getUtcOffsetMinutes(timeZone, instant) {
  const date = new Date(instant);
  const epochMinute = Math.floor(date / 60_000);
  if (latestOffsetsByTimeZone.get(timeZone)?.epochMinute !== epochMinute) {
    const offsetMinutes = tzOffset(timeZone, date);
    latestOffsetsByTimeZone.set(timeZone, { epochMinute, offsetMinutes });
  }
  return latestOffsetsByTimeZone.get(timeZone).offsetMinutes;
}

export function getBusinessDate({ timeZone, dayCutoffMinutes }, instant) {
  const utcOffsetMinutes = getUtcOffsetMinutes(timeZone, instant);
  return calculateBusinessDate(instant, { utcOffsetMinutes, dayCutoffMinutes });
}

/** Returns `now` when `deviceInstant` is later or undefined. */
export function capInstant(deviceInstant, now) {
  return deviceInstant < now ? deviceInstant : now;
}

/** Returns the time and author fields of a new record. `deviceInstant` is capped at server time. */
export function createRecordMetadata({ business, now, userId }, deviceInstant) {
  const occurredAt = capInstant(deviceInstant, now);
  return {
    occurredAt,
    businessDate: getBusinessDate(business, occurredAt),
    createdBy: userId,
    createdAt: now,
  };
}
