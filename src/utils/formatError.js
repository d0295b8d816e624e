import { mapValues } from 'es-toolkit';
import { t } from 'i18next';
import { formatAmount } from './formatNumbers';

function formatDuration(seconds) {
  if (seconds <= 90) {
    return t('formats.seconds', { count: seconds });
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes <= 90
    ? t('formats.minutes', { count: minutes })
    : t('formats.hours', { count: Math.ceil(minutes / 60) });
}

function formatDetail(value, name) {
  if (name.endsWith('Cents')) {
    return formatAmount(value);
  }
  return name.endsWith('Seconds') ? formatDuration(value) : value;
}

/** Translates an error's `code`. Its `details` fill the message's placeholders. */
export function formatError({ code, details = {} }) {
  const replace = mapValues(details, formatDetail);
  return t([`errors.${code}`, 'errors.internal_error'], {
    replace,
    context: details.recordType,
  });
}
