import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBudgetsQuery } from '../../../api/reports';
import { TextButton } from '../../../components/Button';
import { Card, CardBody } from '../../../components/Card';
import { QueryView } from '../../../components/QueryView';
import { CardHeading } from '../../../components/Tabs';
import { Caption } from '../../../components/Text';
import { useCanWrite } from '../../../store/session';
import { ExpensePanel, listBudgetedExpenses, LossPanel } from './BudgetPanels';

const MAX_EXPENSE_COUNT = 3;

function BudgetProgress({ budgets }) {
  const { t } = useTranslation();
  const expenses = listBudgetedExpenses(budgets).slice(0, MAX_EXPENSE_COUNT);
  const hasThreshold = budgets.loss.thresholdBasisPoints !== null;
  return hasThreshold || expenses.length > 0 ? (
    <>
      {expenses.map(expense => (
        <ExpensePanel key={expense.category} expense={expense} />
      ))}
      {hasThreshold && <LossPanel loss={budgets.loss} />}
    </>
  ) : (
    <Caption>{t('budgets.introduction')}</Caption>
  );
}

export function BudgetsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanWrite('manageRecords');
  return (
    <Card isPadded={false}>
      <CardHeading
        title={t('budgets.title')}
        accessory={
          <TextButton
            label={canEdit ? t('budgets.manage') : t('common.seeAll')}
            onPress={() => navigation.navigate('Budgets')}
          />
        }
      />
      <CardBody>
        <QueryView query={useBudgetsQuery()} isInline>
          {budgets => <BudgetProgress budgets={budgets} />}
        </QueryView>
      </CardBody>
    </Card>
  );
}
