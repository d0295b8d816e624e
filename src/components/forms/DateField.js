import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../store/session';
import { colors, sizes } from '../../theme';
import { formatDate } from '../../utils/formatDates';
import { Button } from '../Button';
import { showError } from '../overlays/Dialog';
import { openOverlay } from '../overlays/overlayStore';
import { Sheet } from '../overlays/Sheet';
import { PickerField, useFormField } from './fields';

function clampDate(date, { minDate, maxDate }) {
  if (minDate && date < minDate) {
    return minDate;
  }
  return maxDate && date > maxDate ? maxDate : date;
}

function CalendarSheet({ title, initialDate, range, onClose }) {
  const { t, i18n } = useTranslation();
  const { Calendar } = useServices().datePicker;
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      caption={formatDate(date)}
      onDismiss={onClose}
      footer={<Button label={t('common.done')} onPress={() => onClose(date)} />}
    >
      <Calendar
        {...range}
        value={date}
        language={i18n.language}
        onChange={setDate}
      />
    </Sheet>
  );
}

function SystemDateDialog({ initialDate, range, onClose }) {
  const { datePicker } = useServices();
  const openDialog = useEffectEvent(async () => {
    try {
      onClose(await datePicker.openDialog({ ...range, value: initialDate }));
    } catch (error) {
      onClose();
      showError(error);
    }
  });
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function DatePickerOverlay({ value, ...props }) {
  const today = useToday();
  const Picker = useServices().datePicker.Calendar
    ? CalendarSheet
    : SystemDateDialog;
  return (
    <Picker initialDate={clampDate(value || today, props.range)} {...props} />
  );
}

/** Resolves to the chosen `YYYY-MM-DD` date, or to undefined when the user dismisses the picker. */
export function pickDate({ title, value, minDate, maxDate }) {
  return openOverlay(DatePickerOverlay, {
    title,
    value,
    range: { minDate, maxDate },
  });
}

export function DateField({ name, label, hint, minDate, maxDate }) {
  const { t } = useTranslation();
  const { value } = useFormField(name);
  return (
    <PickerField
      name={name}
      label={label}
      hint={hint}
      placeholder={t('common.date')}
      valueLabel={value ? formatDate(value) : undefined}
      leading={<CalendarDays size={sizes.icon} color={colors.textSecondary} />}
      pickValue={() => pickDate({ title: label, value, minDate, maxDate })}
    />
  );
}
