import { calculateDifferenceMilli } from '@dawnstall/domain/stock';
import { partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useStockCountQuery } from '../../../api/stock';
import { Card } from '../../../components/Card';
import { FigureStrip } from '../../../components/FigureStrip';
import { Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList } from '../../../components/lists/CardList';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { QueryView } from '../../../components/QueryView';
import { Caption, Text } from '../../../components/Text';
import { useBusiness } from '../../../store/session';
import { formatInstant } from '../../../utils/formatDates';
import { formatQty } from '../../../utils/formatNumbers';
import { RecordLink } from '../RecordLink';
import { DifferenceBadge } from './DifferenceBadge';

function selectLinkedRecord({ lossId, lotId, productId }) {
  if (lossId) {
    return { recordType: 'loss', recordId: lossId };
  }
  return lotId
    ? { recordType: 'lot', recordId: lotId }
    : { recordType: 'product', recordId: productId };
}

function CountedLineRow({ line }) {
  const { t } = useTranslation();
  const { productName, category, unit } = line;
  return (
    <RecordLink
      {...selectLinkedRecord(line)}
      leading={<ProductAvatar product={{ name: productName, category }} />}
      title={productName}
      caption={t('stock.count.expectedQty', {
        qty: formatQty(line.expectedQty, unit),
      })}
    >
      <Text variant="name">{formatQty(line.countedQty, unit)}</Text>
      <DifferenceBadge line={line} unit={unit} />
    </RecordLink>
  );
}

function StockCountDetail({ stockCount }) {
  const { t } = useTranslation();
  const { lines, lineCount, differenceCount, differenceCents } = stockCount;
  const [equalLines, differingLines] = partition(
    lines.map(line => ({ ...line, id: line.productId })),
    line => calculateDifferenceMilli(line) === 0,
  );
  return (
    <CardList
      header={
        <Card>
          <Caption>
            {formatInstant(stockCount.occurredAt, useBusiness())}
          </Caption>
          <FigureStrip
            figures={[
              { label: t('stock.productCount'), text: String(lineCount) },
              {
                label: t('stock.count.differences'),
                text: String(differenceCount),
              },
              differenceCents !== undefined && {
                label: t('stock.count.differenceValue'),
                cents: differenceCents,
                hasPlusSign: true,
                color: differenceCents < 0 ? 'error' : 'text',
              },
            ]}
          />
        </Card>
      }
      sections={[
        { title: t('stock.count.differences'), items: differingLines },
        { title: t('stock.count.equal'), items: equalLines },
      ]}
      renderItem={line => <CountedLineRow line={line} />}
    />
  );
}

export function StockCountDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('stock.count.title')} />
      <SyncBanner />
      <QueryView query={useStockCountQuery(route.params.stockCountId)}>
        {stockCount => <StockCountDetail stockCount={stockCount} />}
      </QueryView>
    </Screen>
  );
}
