// `getUtcOffsetMinutes(instant)` is the offset of the business's time zone at that instant.
import {
  addDays,
  addMilliseconds,
  calculateBusinessDate,
  HOUR_MS,
  MINUTE_MS,
} from './dates.js';
import { RuleError } from './errors.js';

const SLOT_HOURS = 2;
const CANCELLATION_NOTICE_MS = 2 * HOUR_MS;
const STANDARD_PLATE =
  /^[京津沪渝冀豫云辽黑湘皖鲁新苏浙赣鄂桂甘晋蒙陕吉闽贵粤青藏川宁琼][A-Z]([A-HJ-NP-Z\d]{5,6}|[A-HJ-NP-Z\d]{4}[挂学港澳])$/;

const MAX_DAYS_AHEAD = 14;
export const MAX_PLATE_LENGTH = 16;
export const MAX_PRODUCE_LENGTH = 100;
export const REVIEW_STATUSES = ['approved', 'rejected', 'checked_in'];
export const APPOINTMENT_STATUSES = [
  'submitted',
  ...REVIEW_STATUSES,
  'cancelled',
];

const formatHour = hour => `${String(hour).padStart(2, '0')}:00`;

/** From `00:00-02:00` to `22:00-24:00`. */
export const SLOTS = Array.from(
  { length: 24 / SLOT_HOURS },
  (_value, index) =>
    `${formatHour(index * SLOT_HOURS)}-${formatHour((index + 1) * SLOT_HOURS)}`,
);

export function normalizePlate(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s.·•・。-]/g, '')
    .toUpperCase();
}

/** Farm vehicles have other formats, so a false result is a warning and never a refusal. */
export function isStandardPlate(text) {
  return STANDARD_PLATE.test(normalizePlate(text));
}

/** These are calendar dates: the business day's cutoff does not apply. */
export function listBookableDates(now, getUtcOffsetMinutes) {
  const today = calculateBusinessDate(now, {
    utcOffsetMinutes: getUtcOffsetMinutes(now),
    dayCutoffMinutes: 0,
  });
  return Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_value, index) =>
    addDays(today, index),
  );
}

export function calculateSlotPeriod({ date, slot }, getUtcOffsetMinutes) {
  const [startsAt, endsAt] = slot.split('-').map(time => {
    const localTime = addMilliseconds(date, parseInt(time, 10) * HOUR_MS);
    const subtractOffsetAt = instant =>
      addMilliseconds(localTime, -getUtcOffsetMinutes(instant) * MINUTE_MS);
    // The second pass corrects for a daylight saving change between `localTime` and the result.
    return subtractOffsetAt(subtractOffsetAt(localTime));
  });
  return { startsAt, endsAt };
}

export function listBookableSlots(date, now, getUtcOffsetMinutes) {
  return SLOTS.filter(
    slot =>
      calculateSlotPeriod({ date, slot }, getUtcOffsetMinutes).endsAt > now,
  );
}

export function assertBookable({ date, slot }, now, getUtcOffsetMinutes) {
  const dates = listBookableDates(now, getUtcOffsetMinutes);
  if (!dates.includes(date)) {
    throw new RuleError(
      'appointment_date_out_of_range',
      `date (${date}) is outside ${dates[0]} to ${dates[MAX_DAYS_AHEAD]}`,
    );
  }
  if (!listBookableSlots(date, now, getUtcOffsetMinutes).includes(slot)) {
    throw new RuleError(
      'slot_ended',
      `slot (${slot}) of date (${date}) has ended`,
    );
  }
}

export function isAppointmentOpen({ status }) {
  return status === 'submitted' || status === 'approved';
}

export function calculateCancellationDeadline({ startsAt }) {
  return addMilliseconds(startsAt, -CANCELLATION_NOTICE_MS);
}

export function assertCancellable(appointment, now) {
  if (!isAppointmentOpen(appointment)) {
    throw new RuleError(
      'appointment_closed',
      `status (${appointment.status}) is neither submitted nor approved`,
    );
  }
  const deadline = calculateCancellationDeadline(appointment);
  if (now >= deadline) {
    throw new RuleError(
      'cancellation_too_late',
      `now (${now}) is not before the cancellation deadline (${deadline})`,
    );
  }
}

/** True once the market has approved the vehicle or let it in. */
export function isAppointmentAdmitted({ status }) {
  return status === 'approved' || status === 'checked_in';
}

export function assertReceivable(appointment) {
  const { status, receipt } = appointment;
  if (!isAppointmentAdmitted(appointment)) {
    throw new RuleError(
      'appointment_not_approved',
      `status (${status}) is neither approved nor checked_in`,
    );
  }
  if (receipt) {
    throw new RuleError(
      'appointment_already_received',
      `appointment was received as ${receipt.recordType} (${receipt.recordId})`,
    );
  }
}
