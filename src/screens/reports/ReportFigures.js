import { useTranslation } from 'react-i18next';
import { FigureStrip } from '../../components/FigureStrip';
import { Caption } from '../../components/Text';
import { formatRate } from './measures';

/** By measure, the fields of the totals that are shown under the chart unless they are 0 or null. */
const FIGURE_FIELDS = {
  profit: ['netSalesCents', 'unknownCostCents', 'estimatedProfitCents'],
  sales: ['marginCents', 'unknownCostCents', 'consignedCents', 'creditCents'],
  margin: ['marginRate', 'costCents', 'unknownCostCents'],
  losses: ['rate', 'soldCostCents'],
  lossRate: [],
  expenses: [],
  purchases: ['creditCents'],
};

/** A measure's secondary figures, and its definition. */
export function ReportFigures({ measureName, totals }) {
  const { t } = useTranslation();
  const figures = FIGURE_FIELDS[measureName]
    .filter(field => totals[field])
    .map(field => ({
      label: t(`reports.figures.${field}`),
      color: field === 'unknownCostCents' ? 'warning' : 'text',
      ...(field.endsWith('Cents')
        ? { cents: totals[field] }
        : { text: formatRate(totals[field]) }),
    }));
  return (
    <>
      {figures.length > 0 && <FigureStrip figures={figures} />}
      <Caption>{t(`reports.definitions.${measureName}`)}</Caption>
    </>
  );
}
