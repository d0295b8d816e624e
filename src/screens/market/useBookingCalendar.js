import {
  listBookableDates,
  listBookableSlots,
} from '@dawnstall/domain/appointments';
import { useSyncExternalStore } from 'react';
import { subscribeToClock } from '../../store/clock';
import { useBusiness } from '../../store/session';

function getMinuteStart() {
  return new Date(new Date().setUTCSeconds(0, 0)).toISOString();
}

/** Returns `now` to the minute, the calendar date `today`, and what can still be booked. */
export function useBookingCalendar() {
  const { utcOffsetMinutes } = useBusiness();
  const now = useSyncExternalStore(subscribeToClock, getMinuteStart);
  const dates = listBookableDates(now, () => utcOffsetMinutes);
  return {
    now,
    today: dates[0],
    dates,
    listSlots: date => listBookableSlots(date, now, () => utcOffsetMinutes),
  };
}
