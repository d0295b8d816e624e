import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { KeyFigure } from '../../components/KeyFigure';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { ConsignmentLinks } from './ConsignmentLinks';
import { useRoleLayout } from './roleLayouts';
import { hasSales, sumSeries, useOpenRecords } from './series';

/** Returns today's totals in the role's leading direction, with the function that lists those orders. */
function useTodayOrders(summary) {
  const { direction } = useRoleLayout();
  const openRecords = useOpenRecords();
  const day = summary.days.at(-1);
  return {
    direction,
    orderCount: day[`${direction}Count`],
    totalCents: day[`${direction}Cents`],
    paidCents: day[`${direction}PaidCents`],
    dueCents: day[`${direction}DueCents`],
    openOrders: filter => openRecords(direction, [day], filter),
  };
}

export function FinanceFigures({ summary, dayCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecords = useOpenRecords();
  const { direction } = useRoleLayout();

  function createBalanceFigure(side) {
    return {
      label: t(`counterparties.${side}`),
      cents: summary[`${side}Cents`],
      onPress: () => navigation.navigate('Counterparties', { side }),
    };
  }

  function createSeriesFigure(
    series,
    labelKey,
    days = summary.days.slice(-dayCount),
  ) {
    const cents = sumSeries(series, days);
    return {
      label: t(labelKey, { dayCount }),
      cents,
      color: series === 'loss' && cents > 0 ? 'error' : 'text',
      onPress: () => openRecords(series, days),
    };
  }

  const receivable = createBalanceFigure('receivable');
  const payable = createBalanceFigure('payable');
  const loss = createSeriesFigure('loss', 'home.periodLoss');
  if (direction === 'sale') {
    return <FigureStrip figures={[receivable, payable, loss]} />;
  }
  const expenses = createSeriesFigure('expense', 'home.periodExpenses');
  const sales = createSeriesFigure(
    'sale',
    'home.todayTotals.sale',
    summary.days.slice(-1),
  );
  return (
    <>
      <FigureStrip figures={[payable, expenses, loss]} />
      {hasSales(summary) && <FigureStrip figures={[sales, receivable]} />}
    </>
  );
}

export function ClerkFigures({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { direction, dueCents, openOrders } = useTodayOrders(summary);
  const side = LEDGER_SIDES[direction];
  const counterparties = useCounterpartiesQuery().data?.filter(
    counterparty => counterparty[`${side}Cents`] > 0,
  );
  return (
    <FigureStrip
      figures={[
        {
          label: t('home.unpaidToday'),
          cents: dueCents,
          onPress: () => openOrders({ status: 'unpaid' }),
        },
        counterparties && {
          label: t(`counterparties.sides.${side}.title`),
          text: t(`counterparties.sides.${side}.count`, {
            count: counterparties.length,
          }),
          onPress: () => navigation.navigate('Counterparties', { side }),
        },
      ]}
    />
  );
}

/** Today's leading figure, above the figures in `children`. */
export function SummaryCard({ summary, children }) {
  const { t } = useTranslation();
  const { direction, orderCount, totalCents, paidCents, openOrders } =
    useTodayOrders(summary);
  return (
    <Card>
      <KeyFigure
        label={joinCaption(
          t(`home.todayTotals.${direction}`),
          t('orders.count', { count: orderCount }),
        )}
        badge={
          paidCents > 0 && (
            <Badge
              tone="success"
              icon={Check}
              label={t(`home.paidAmounts.${direction}`, {
                amount: formatAmount(paidCents),
              })}
            />
          )
        }
        cents={totalCents}
        onPress={() => openOrders()}
      />
      <Divider />
      {children}
      <ConsignmentLinks summary={summary} />
    </Card>
  );
}
