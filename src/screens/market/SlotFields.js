import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChipScroller } from '../../components/Chips';
import { Field, useFormField } from '../../components/forms/fields';
import { Text } from '../../components/Text';
import { Tile, TileButton, TileGrid } from '../../components/TileGrid';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatDate } from '../../utils/formatDates';
import { joinCaption } from '../../utils/formatNames';
import { formatEntryDate, formatSlot } from './formatAppointments';
import { useBookingCalendar } from './useBookingCalendar';

const RELATIVE_DATE_COUNT = 2;

function OptionTile({ Component = Tile, heading, label, isSelected, onPress }) {
  return (
    <Component
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        heading && styles.wide,
        isSelected && styles.selected,
      ]}
    >
      {Boolean(heading) && (
        <Text
          variant="caption"
          color={isSelected ? 'textInverse' : 'textSecondary'}
        >
          {heading}
        </Text>
      )}
      <Text
        variant="label"
        align="center"
        color={isSelected ? 'textInverse' : 'primary'}
      >
        {label}
      </Text>
    </Component>
  );
}

/** The `date` and `slot` fields, which offer only what can still be booked. */
export function SlotFields() {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext();
  const slotField = useFormField('slot');
  const { today, dates, listSlots } = useBookingCalendar();

  function selectDate(date) {
    const slot = listSlots(date).includes(values.slot) ? values.slot : null;
    setValues({ ...values, date, slot });
  }

  return (
    <>
      <Field label={t('market.date')}>
        <ChipScroller>
          {dates.map((date, index) => (
            <OptionTile
              key={date}
              Component={TileButton}
              heading={
                index < RELATIVE_DATE_COUNT
                  ? formatEntryDate(date, today)
                  : formatDate(date, 'weekday')
              }
              label={formatDate(date, 'monthDay')}
              isSelected={date === values.date}
              onPress={() => selectDate(date)}
            />
          ))}
        </ChipScroller>
      </Field>
      <Field
        label={joinCaption(
          t('market.slot'),
          formatDate(values.date, 'weekdayDate'),
        )}
        hint={t('errors.cancellation_too_late')}
        errorText={slotField.errorText}
      >
        <TileGrid>
          {listSlots(values.date).map(slot => (
            <OptionTile
              key={slot}
              label={formatSlot(slot)}
              isSelected={slot === values.slot}
              onPress={() => slotField.setValue(slot)}
            />
          ))}
        </TileGrid>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: 0,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
  },
  wide: { paddingHorizontal: spacing.md },
  selected: {
    backgroundColor: colors.secondary,
    borderColor: colors.secondary,
  },
});
