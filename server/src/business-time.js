import { tzOffset } from '@date-fns/tz';
import { calculateBusinessDate } from '@dawnstall/domain/dates';

export function getUtcOffsetMinutes(timeZone, instant) {
  return tzOffset(timeZone, new Date(instant));
}

export function getBusinessDate({ timeZone, dayCutoffMinutes }, instant) {
  const utcOffsetMinutes = getUtcOffsetMinutes(timeZone, instant);
  return calculateBusinessDate(instant, { utcOffsetMinutes, dayCutoffMinutes });
}

/** Returns the time and author fields of a new record. `deviceInstant` is capped at server time. */
export function createRecordMetadata(
  { business, now, userId },
  deviceInstant = now,
) {
  const occurredAt = deviceInstant < now ? deviceInstant : now;
  return {
    occurredAt,
    businessDate: getBusinessDate(business, occurredAt),
    createdBy: userId,
    createdAt: now,
  };
}
