import { ORDER_STATUSES } from '@dawnstall/domain/orders';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../../api/counterparties';
import { ChipScroller, FilterChip } from '../../../components/Chips';
import { CounterpartyFilterSheet } from '../../../components/counterparties/CounterpartyFilterSheet';
import { pickOption } from '../../../components/overlays/OptionSheet';
import { openOverlay } from '../../../components/overlays/overlayStore';
import {
  formatPeriod,
  listPeriodPresets,
} from '../../../components/periods/periods';
import { PeriodSheet } from '../../../components/periods/PeriodSheet';
import { useToday } from '../../../store/session';
import { formatCounterpartyName } from '../../../utils/formatNames';

function OptionFilter({ label, values, formatValue, value, onChange }) {
  const { t } = useTranslation();

  async function changeValue() {
    const options = [
      { label: t('common.all') },
      ...values.map(optionValue => ({
        value: optionValue,
        label: formatValue(optionValue),
      })),
    ];
    const option = await pickOption({ title: label, options, value });
    if (option) {
      onChange(option.value);
    }
  }

  return (
    <FilterChip
      label={label}
      valueLabel={value && formatValue(value)}
      onPress={changeValue}
    />
  );
}

function CounterpartyFilter({ label, value, onChange }) {
  const counterparty = useCounterpartiesQuery().data?.find(
    ({ id }) => id === value,
  );

  async function changeValue() {
    const selection = await openOverlay(CounterpartyFilterSheet, {
      title: label,
    });
    if (selection !== undefined) {
      onChange(selection?.id);
    }
  }

  return (
    <FilterChip
      label={label}
      valueLabel={counterparty && formatCounterpartyName(counterparty)}
      onPress={changeValue}
    />
  );
}

function PeriodFilter({ period, onChange }) {
  const { t } = useTranslation();
  const today = useToday();
  const valueLabel = period && formatPeriod(period, today);

  async function changePeriod() {
    const options = [
      {
        label: t('common.all'),
        period: { startDate: undefined, endDate: undefined },
      },
      ...listPeriodPresets(today).map(preset => ({
        ...preset,
        value: preset.label,
      })),
      { label: t('orders.otherPeriod'), value: 'other' },
    ];
    const option = await pickOption({
      title: t('common.date'),
      options,
      value: valueLabel,
    });
    const selection =
      option &&
      (option.period ??
        (await openOverlay(PeriodSheet, {
          period: period ?? { startDate: today, endDate: today },
        })));
    if (selection) {
      onChange(selection);
    }
  }

  return (
    <FilterChip
      label={t('common.date')}
      valueLabel={valueLabel}
      onPress={changePeriod}
    />
  );
}

export function OrderFilters({
  direction,
  status,
  counterpartyId,
  period,
  onChange,
}) {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      <OptionFilter
        label={t('orders.status')}
        values={['unpaid', ...ORDER_STATUSES]}
        formatValue={value => t(`orders.statuses.${value}`)}
        value={status}
        onChange={value => onChange({ status: value })}
      />
      <CounterpartyFilter
        label={t(`orders.counterpartyRoles.${direction}`)}
        value={counterpartyId}
        onChange={value => onChange({ counterpartyId: value })}
      />
      <PeriodFilter period={period} onChange={onChange} />
    </ChipScroller>
  );
}
