import { moveInstantToDate } from '@dawnstall/domain/dates';
import { useState } from 'react';
import { useBusiness, useToday } from '../../store/session';

/**
 * Returns the business date on which a form opened, as `today`, and `getOccurredAt(date)`. That is
 * undefined for an untouched date, and the same for every retry of a request.
 */
export function useBackdating() {
  const business = useBusiness();
  const [today] = useState(useToday());
  const [openedAt] = useState(() => new Date().toISOString());
  return {
    today,
    getOccurredAt: date =>
      date === today ? undefined : moveInstantToDate(openedAt, date, business),
  };
}
