import { useNavigation } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import PackageX from 'lucide-react-native/icons/package-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFinanceCategories } from '../../../api/financeEntries';
import { useBudgetsQuery } from '../../../api/reports';
import { IconAvatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { ListRow, SectionHeading } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { formatPeriod } from '../../../components/periods/periods';
import { QueryView } from '../../../components/QueryView';
import { Row } from '../../../components/Stack';
import { Caption, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCanWrite, useToday } from '../../../store/session';
import { spacing } from '../../../theme';
import { formatAmount } from '../../../utils/formatNumbers';
import { describeCategory } from '../rowSubjects';
import { ExpensePanel, listBudgetedExpenses, LossPanel } from './BudgetPanels';
import { ExpenseBudgetSheet, LossThresholdSheet } from './BudgetSheets';

/** The panel in `children` opens the figures behind it, and the pencil changes the limit. */
function LimitRow({ name, caption, onOpen, onEdit, children }) {
  const { t } = useTranslation();
  const canEdit = useCanWrite('manageRecords');
  return (
    <Row gap="xs" style={[styles.limitRow, canEdit && styles.editable]}>
      <Touchable onPress={onOpen} style={styles.progress}>
        {children}
        <Caption>{caption}</Caption>
      </Touchable>
      {canEdit && (
        <IconButton
          label={t('budgets.change', { name })}
          icon={Pencil}
          color="secondary"
          onPress={onEdit}
        />
      )}
    </Row>
  );
}

function UnsetLimitRow({ onPress, ...props }) {
  const { t } = useTranslation();
  return useCanWrite('manageRecords') ? (
    <ListRow onPress={onPress} {...props}>
      <Text weight="medium" color="info">
        {t('budgets.set')}
      </Text>
    </ListRow>
  ) : (
    <ListRow {...props} />
  );
}

function LossRow({ loss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startDate, endDate, thresholdBasisPoints: basisPoints } = loss;
  const editThreshold = () => openOverlay(LossThresholdSheet, { basisPoints });
  const caption = t(
    loss.lossCents === 0 ? 'reports.empty.losses' : 'budgets.lostOf',
    {
      amount: formatAmount(loss.lossCents),
      total: formatAmount(loss.lossCents + loss.soldCostCents),
    },
  );
  return basisPoints === null ? (
    <UnsetLimitRow
      leading={<IconAvatar icon={PackageX} tone="error" />}
      title={t('budgets.lossRate')}
      caption={caption}
      onPress={editThreshold}
    />
  ) : (
    <LimitRow
      name={t('budgets.lossRate')}
      caption={caption}
      onOpen={() =>
        navigation.push('Report', { report: 'losses', startDate, endDate })
      }
      onEdit={editThreshold}
    >
      <LossPanel loss={loss} />
    </LimitRow>
  );
}

function ExpenseRow({ expense, month }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, leading } = describeCategory('expense', expense.category);
  const amount = formatAmount(expense.spentCents);
  const editBudget = () => openOverlay(ExpenseBudgetSheet, { expense });
  return expense.budgetCents ? (
    <LimitRow
      name={title}
      caption={t('budgets.spentOf', {
        amount,
        budget: formatAmount(expense.budgetCents),
      })}
      onOpen={() =>
        navigation.push('ReportRecords', {
          ...month,
          report: 'expenses',
          rowKey: expense.category,
          title,
        })
      }
      onEdit={editBudget}
    >
      <ExpensePanel expense={expense} />
    </LimitRow>
  ) : (
    <UnsetLimitRow
      leading={leading}
      title={title}
      caption={t('budgets.spent', { amount })}
      onPress={editBudget}
    />
  );
}

function ExpenseSection({ title, expenses, month }) {
  const today = useToday();
  return (
    expenses.length > 0 && (
      <>
        <SectionHeading title={title}>
          <Caption>{formatPeriod(month, today)}</Caption>
        </SectionHeading>
        <RowCard>
          {expenses.map(expense => (
            <ExpenseRow
              key={expense.category}
              expense={expense}
              month={month}
            />
          ))}
        </RowCard>
      </>
    )
  );
}

function BudgetsContent({ budgets }) {
  const { t } = useTranslation();
  const budgeted = listBudgetedExpenses(budgets);
  const unbudgeted = unionBy(
    budgets.expenses,
    useFinanceCategories('expense').map(category => ({
      category,
      spentCents: 0,
    })),
    expense => expense.category,
  ).filter(expense => !expense.budgetCents);
  return (
    <ScreenContent canRefresh>
      {budgeted.length === 0 && <Notice message={t('budgets.introduction')} />}
      <ExpenseSection
        title={t('budgets.budgeted')}
        expenses={budgeted}
        month={budgets.month}
      />
      <SectionHeading title={t('reports.titles.losses')}>
        <Caption>{t('common.last7Days')}</Caption>
      </SectionHeading>
      <RowCard>
        <LossRow loss={budgets.loss} />
      </RowCard>
      <ExpenseSection
        title={t('budgets.unbudgeted')}
        expenses={unbudgeted}
        month={budgets.month}
      />
    </ScreenContent>
  );
}

export function BudgetsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('budgets.title')} />
      <SyncBanner />
      <QueryView query={useBudgetsQuery()}>
        {budgets => <BudgetsContent budgets={budgets} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  limitRow: { padding: spacing.md },
  editable: { paddingRight: spacing.xs },
  progress: { flex: 1, gap: spacing.xs },
});
