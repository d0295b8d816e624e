import {
  isBudgetExceeded,
  isLossThresholdExceeded,
} from '@dawnstall/domain/budgets';
import { MAX_BASIS_POINTS } from '@dawnstall/domain/limits';
import { calculateLossRate } from '@dawnstall/domain/losses';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';
import { useBudgetsQuery } from '../../api/reports';
import { formatFinanceCategory } from '../../components/finance/categories';
import { formatPercent } from '../../utils/formatNumbers';

export function useBudgetActionItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { expenses = [] } = useBudgetsQuery().data ?? {};
  return expenses
    .filter(isBudgetExceeded)
    .map(({ category, budgetCents, spentCents }) => ({
      id: `budget/${category}`,
      icon: Gauge,
      tone: 'warning',
      title: formatFinanceCategory({ kind: 'expense', category }),
      caption: t('budgets.overBudget'),
      cents: spentCents - budgetCents,
      onPress: () => navigation.navigate('Budgets'),
    }));
}

export function useLossRateActionItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loss = useBudgetsQuery().data?.loss;
  if (!loss || !isLossThresholdExceeded(loss)) {
    return [];
  }
  const { startDate, endDate, thresholdBasisPoints } = loss;
  return [
    {
      id: 'lossRate',
      icon: PackageX,
      tone: 'error',
      title: t('budgets.lossRateIs', {
        rate: formatPercent(calculateLossRate(loss)),
      }),
      caption: t('budgets.aboveThreshold', {
        threshold: formatPercent(thresholdBasisPoints / MAX_BASIS_POINTS),
      }),
      onPress: () =>
        navigation.navigate('Report', { report: 'losses', startDate, endDate }),
    },
  ];
}
