import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useToday } from '../../store/session';
import { spacing } from '../../theme';
import { IconButton } from '../Button';
import { Divider } from '../Card';
import { Chip } from '../Chips';
import { DateField } from '../forms/DateField';
import { FormSheet } from '../forms/FormLayouts';
import { useForm } from '../forms/useForm';
import { Sheet } from '../overlays/Sheet';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import {
  createCalendarPeriod,
  isSamePeriod,
  listPeriodPresets,
} from './periods';

const MONTH_COUNT = 12;

function CustomPeriodSheet({ period, today, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      startDate: period.startDate,
      endDate: period.endDate < today ? period.endDate : today,
    },
    schema: z
      .object({ startDate: z.string(), endDate: z.string() })
      .refine(({ startDate, endDate }) => startDate <= endDate, {
        path: ['endDate'],
        error: t('periods.endBeforeStart'),
      }),
    onSubmit: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('periods.custom')}
      submitLabel={t('common.done')}
      onClose={onClose}
    >
      <DateField
        name="startDate"
        label={t('periods.startDate')}
        maxDate={today}
      />
      <DateField name="endDate" label={t('periods.endDate')} maxDate={today} />
    </FormSheet>
  );
}

/** Offers named periods, months and custom dates. Closes with the chosen period. */
export function PeriodSheet({ period, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const [year, setYear] = useState(dayjs(period.endDate).year());
  const [isCustom, setIsCustom] = useState(false);
  if (isCustom) {
    return (
      <CustomPeriodSheet period={period} today={today} onClose={onClose} />
    );
  }
  const monthOptions = range(MONTH_COUNT).map(monthIndex => {
    const date = dayjs(new Date(year, monthIndex));
    return {
      label: date.format('MMM'),
      period: createCalendarPeriod(date, 'month'),
    };
  });

  function renderOption(option, style) {
    const isSelected = isSamePeriod(option.period, period);
    return (
      <Chip
        key={option.label}
        role="radio"
        aria-checked={isSelected}
        label={option.label}
        isSelected={isSelected}
        isDisabled={option.period.startDate > today}
        onPress={() => onClose(option.period)}
        style={style}
      />
    );
  }

  return (
    <Sheet title={t('periods.title')} onDismiss={onClose}>
      <Row canWrap>
        {listPeriodPresets(today).map(option =>
          renderOption(option, styles.preset),
        )}
        <Chip
          label={t('periods.custom')}
          onPress={() => setIsCustom(true)}
          style={styles.preset}
        />
      </Row>
      <Divider />
      <Column gap="xs">
        <Row isSpread>
          <IconButton
            label={t('periods.previousYear')}
            icon={ChevronLeft}
            color="primary"
            onPress={() => setYear(year - 1)}
          />
          <Text variant="title" color="primary">
            {t('periods.year', { year })}
          </Text>
          <IconButton
            label={t('periods.nextYear')}
            icon={ChevronRight}
            color="primary"
            isDisabled={year >= dayjs(today).year()}
            onPress={() => setYear(year + 1)}
          />
        </Row>
        <Row canWrap>
          {monthOptions.map(option => renderOption(option, styles.month))}
        </Row>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.xs },
  month: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: spacing.xs },
});
