import { groupBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useCategoryTotalsQuery } from '../../../api/ledger';
import { ChoiceChips } from '../../../components/Chips';
import { ListToolbar } from '../../../components/lists/CardList';
import { AddButton } from '../AddButton';
import { CategoryTotalsCard } from './CategoryTotalsCard';
import { LedgerList } from './LedgerList';

const FILTER_KINDS = ['expense', 'income', 'payment'];

export function LedgerTab({ period, kind, category, onFilterChange }) {
  const { t } = useTranslation();
  const totalsByKind = groupBy(
    useCategoryTotalsQuery(period).data ?? [],
    total => total.kind,
  );
  const chartKind = kind ?? (totalsByKind.expense ? 'expense' : 'income');
  const totals = totalsByKind[chartKind];
  return (
    <>
      <ListToolbar>
        <ChoiceChips
          label={t('finance.kind')}
          options={[
            { value: 'all', label: t('common.all') },
            ...FILTER_KINDS.map(value => ({
              value,
              label: t(`finance.filters.${value}`),
            })),
          ]}
          value={kind ?? 'all'}
          onChange={value =>
            onFilterChange({
              kind: value === 'all' ? undefined : value,
              category: undefined,
            })
          }
          isStretched
        />
      </ListToolbar>
      <LedgerList
        period={period}
        kind={kind}
        category={category}
        header={
          totals && (
            <CategoryTotalsCard
              kind={chartKind}
              totals={totals}
              selectedCategory={category}
              onSelect={value =>
                onFilterChange({ kind: chartKind, category: value })
              }
            />
          )
        }
        emptyTitle={t('finance.emptyLedgerTitle')}
        emptyMessage={t('finance.emptyLedgerMessage')}
      />
      <AddButton
        label={t('finance.newEntry')}
        routeName="FinanceEntryForm"
        params={{ kind: kind === 'income' ? kind : 'expense' }}
      />
    </>
  );
}
