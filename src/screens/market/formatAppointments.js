import { addDays } from '@dawnstall/domain/dates';
import { t } from 'i18next';
import { formatRelativeDate } from '../../utils/formatDates';
import { joinCaption } from '../../utils/formatNames';
import { formatQty } from '../../utils/formatNumbers';

export function formatSlot(slot) {
  return slot.replace('-', '–');
}

export function formatEntryDate(date, today) {
  return date === addDays(today, 1)
    ? t('market.tomorrow')
    : formatRelativeDate(date, today);
}

export function formatCargo({ produce, weightKg }) {
  return joinCaption(produce, formatQty(weightKg, 'kg'));
}
