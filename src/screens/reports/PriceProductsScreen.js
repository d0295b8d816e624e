import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { RankedList } from './RankedList';
import { ReportLayout, useReportPeriod } from './ReportLayout';

/** Offers the products that were bought in the period, since only those have prices to compare. */
export function PriceProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const period = useReportPeriod();
  return (
    <ReportLayout title={t('reports.titles.prices')}>
      <RankedList
        report="purchases"
        groupBy="product"
        header={<Notice message={t('reports.chooseProduct')} />}
        onOpenProduct={productId =>
          navigation.push('PriceHistory', { ...period, productId })
        }
      />
    </ReportLayout>
  );
}
