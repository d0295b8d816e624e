import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useCategoryTotalsQuery } from '../../../api/ledger';
import { ChoiceChips } from '../../../components/Chips';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/CardList';
import { CategoryTotalsCard } from './CategoryTotalsCard';
import { LedgerList } from './LedgerList';

const FILTER_KINDS = ['expense', 'income', 'payment'];

export function LedgerTab({ period, kind, category, onFilterChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chartKind = kind ?? 'expense';
  const totals =
    useCategoryTotalsQuery(period).data?.filter(
      total => total.kind === chartKind,
    ) ?? [];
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
          totals.length > 0 && (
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
        emptyState={
          <EmptyState
            illustration="receipt"
            title={t('finance.emptyLedgerTitle')}
            message={t('finance.emptyLedgerMessage')}
            isCompact
          />
        }
      />
      <FloatingButton
        label={t('finance.newEntry')}
        icon={Plus}
        onPress={() =>
          navigation.navigate('FinanceEntryForm', {
            kind: kind === 'income' ? kind : 'expense',
          })
        }
      />
    </>
  );
}
