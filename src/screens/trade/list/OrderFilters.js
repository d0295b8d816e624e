import { ORDER_STATUSES } from '@dawnstall/domain/orders';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../../api/counterparties';
import { ChipScroller, FilterChip } from '../../../components/Chips';
import { CounterpartyFilterSheet } from '../../../components/counterparties/CounterpartyPickerSheet';
import { pickOption } from '../../../components/overlays/OptionSheet';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { formatCounterpartyName } from '../../../utils/formatNames';
import { PERIODS } from './periods';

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
      <OptionFilter
        label={t('common.date')}
        values={PERIODS}
        formatValue={value => t(`common.${value}`)}
        value={period}
        onChange={value => onChange({ period: value })}
      />
    </ChipScroller>
  );
}
