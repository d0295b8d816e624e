import {
  isStandardPlate,
  MAX_PLATE_LENGTH,
  normalizePlate,
} from '@dawnstall/domain/appointments';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAppointmentsQuery } from '../../api/appointments';
import { Chip, ChipScroller } from '../../components/Chips';
import { TextField, useFormField } from '../../components/forms/fields';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { formatPlate } from './formatPlate';

const MAX_RECENT_PLATE_COUNT = 6;

/** The `plate` field, with recent plates as chips and a warning for an unusual format. */
export function PlateField() {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('plate');
  const appointments = useAppointmentsQuery().data ?? [];
  const recentPlates = uniq(
    appointments.map(appointment => appointment.plate),
  ).slice(0, MAX_RECENT_PLATE_COUNT);
  const typedPlate = normalizePlate(value);
  return (
    <Column gap="sm">
      <TextField
        name="plate"
        label={t('market.plate')}
        placeholder={t('market.platePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_PLATE_LENGTH}
      />
      {typedPlate !== '' && !isStandardPlate(typedPlate) && (
        <Caption color="warning">{t('market.plateWarning')}</Caption>
      )}
      {recentPlates.some(plate => plate !== typedPlate) && (
        <ChipScroller>
          {recentPlates.map(plate => (
            <Chip
              key={plate}
              label={formatPlate(plate)}
              isSelected={plate === typedPlate}
              onPress={() => setValue(plate)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}
