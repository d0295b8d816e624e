import { sumBy } from '@dawnstall/domain/decimal';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card, Divider } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { KeyFigure } from '../../components/KeyFigure';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';

export function SummaryCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderCount, totalCents, paidCents } = summary.dailySales.at(-1);
  const openOrders = filter => navigation.navigate('Trade', filter);
  return (
    <Card>
      <KeyFigure
        label={joinCaption(
          t('home.todaySales'),
          t('orders.count', { count: orderCount }),
        )}
        badge={
          paidCents > 0 && (
            <Badge
              tone="success"
              icon={Check}
              label={t('home.collected', { amount: formatAmount(paidCents) })}
            />
          )
        }
        cents={totalCents}
        onPress={() => openOrders({ direction: 'sale', period: 'today' })}
      />
      <Divider />
      <FigureStrip
        figures={[
          {
            label: t('counterparties.receivable'),
            cents: summary.receivableCents,
            onPress: () => openOrders({ direction: 'sale', status: 'unpaid' }),
          },
          {
            label: t('counterparties.payable'),
            cents: summary.payableCents,
            onPress: () =>
              openOrders({ direction: 'purchase', status: 'unpaid' }),
          },
          {
            label: t('home.weekSales'),
            cents: sumBy(summary.dailySales.slice(-7), day => day.totalCents),
            onPress: () =>
              openOrders({ direction: 'sale', period: 'last7Days' }),
          },
        ]}
      />
    </Card>
  );
}
