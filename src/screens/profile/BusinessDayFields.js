import { range } from 'es-toolkit';
import { t } from 'i18next';
import { PickerField, useFormField } from '../../components/forms/fields';
import { pickOption } from '../../components/overlays/OptionSheet';
import { formatDate } from '../../utils/formatDates';

const NOON_MINUTES = 12 * 60;
const CUTOFF_MINUTES = range(0, 24 * 60, 60);
const TIME_ZONES = [
  'Asia/Shanghai',
  'Asia/Urumqi',
  'Asia/Hong_Kong',
  'Asia/Taipei',
  'Asia/Singapore',
  'Asia/Bangkok',
  'Asia/Yangon',
  'Asia/Tokyo',
  'Asia/Almaty',
  'Asia/Kolkata',
  'Asia/Dubai',
  'Europe/Moscow',
  'Europe/Paris',
  'Europe/London',
  'America/New_York',
  'America/Los_Angeles',
  'Australia/Sydney',
];

export function formatTimeZone(timeZone) {
  return t(`business.timeZones.${timeZone}`, { defaultValue: timeZone });
}

export function formatDayCutoff(minutes) {
  return minutes === 0
    ? t('business.midnight')
    : formatDate(minutes * 60_000, 'time');
}

export function describeDayCutoff(minutes) {
  if (minutes === 0) {
    return t('business.cutoffHints.midnight');
  }
  const period = minutes < NOON_MINUTES ? 'morning' : 'evening';
  return t(`business.cutoffHints.${period}`, {
    time: formatDayCutoff(minutes),
  });
}

function OptionField({
  name,
  label,
  hint,
  values,
  formatValue,
  describeValue,
}) {
  const { value } = useFormField(name);

  async function pickValue() {
    const options = values.map(optionValue => ({
      value: optionValue,
      label: formatValue(optionValue),
      caption: describeValue?.(optionValue),
    }));
    return (await pickOption({ title: label, options, value }))?.value;
  }

  return (
    <PickerField
      name={name}
      label={label}
      hint={hint ?? describeValue(value)}
      valueLabel={formatValue(value)}
      pickValue={pickValue}
    />
  );
}

export function BusinessDayFields() {
  return (
    <>
      <OptionField
        name="dayCutoffMinutes"
        label={t('business.dayCutoff')}
        values={CUTOFF_MINUTES}
        formatValue={formatDayCutoff}
        describeValue={describeDayCutoff}
      />
      <OptionField
        name="timeZone"
        label={t('business.timeZone')}
        hint={t('business.timeZoneHint')}
        values={TIME_ZONES}
        formatValue={formatTimeZone}
      />
    </>
  );
}
