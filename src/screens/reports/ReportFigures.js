import { useTranslation } from 'react-i18next';
import { FigureStrip } from '../../components/FigureStrip';
import { Caption } from '../../components/Text';
import { formatRate } from './measures';

/** By report, the fields of its totals that are shown under the chart unless they are 0 or null. */
const FIGURE_FIELDS = {
  profit: ['netSalesCents', 'unknownCostCents', 'estimatedProfitCents'],
  sales: [
    'marginCents',
    'marginRate',
    'unknownCostCents',
    'consignedCents',
    'creditCents',
  ],
  losses: ['rate', 'soldCostCents'],
  expenses: [],
  purchases: ['creditCents'],
};

/** A report's secondary figures, and how its measure is defined. */
export function ReportFigures({ report, totals }) {
  const { t } = useTranslation();
  const figures = FIGURE_FIELDS[report]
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
      <Caption>{t(`reports.definitions.${report}`)}</Caption>
    </>
  );
}
