import { sumBy } from '@dawnstall/domain/decimal';
import { calculateLossRate } from '@dawnstall/domain/losses';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLossSummaryQuery } from '../../api/losses';
import { Card } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { useCapability } from '../../store/session';
import { formatPercent } from '../../utils/formatNumbers';
import { MISSING_FIGURE } from './formatStock';

function formatLossRate(summary) {
  const lossRate = summary ? calculateLossRate(summary) : null;
  return lossRate === null ? MISSING_FIGURE : formatPercent(lossRate);
}

export function StockFigures({ products }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canViewFinance = useCapability('viewFinance');
  const summary = useLossSummaryQuery().data;
  const lossFigure = canViewFinance
    ? { label: t('stock.lossRate'), text: formatLossRate(summary) }
    : {
        label: t('stock.lossCount'),
        text: String(summary?.lossCount ?? MISSING_FIGURE),
      };
  return (
    <Card>
      <FigureStrip
        figures={[
          canViewFinance && {
            label: t('stock.value'),
            cents: sumBy(products, product => product.valueCents ?? 0),
          },
          {
            label: t('stock.productCount'),
            text: String(products.filter(product => !product.archived).length),
          },
          {
            ...lossFigure,
            onPress: () =>
              navigation.navigate('Losses', {
                startDate: summary?.startDate,
                endDate: summary?.endDate,
              }),
          },
        ]}
      />
    </Card>
  );
}
