import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useStockCountsQuery } from '../../../api/stock';
import { Amount } from '../../../components/Amount';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton, Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList } from '../../../components/lists/CardList';
import { QueryView } from '../../../components/QueryView';
import { useBusiness, useCanWrite, useToday } from '../../../store/session';
import { formatInstant, formatRelativeDate } from '../../../utils/formatDates';
import { joinCaption } from '../../../utils/formatNames';
import { RecordLink } from '../RecordLink';

function StockCountRow({ stockCount }) {
  const { t } = useTranslation();
  const { id, occurredAt, lineCount, differenceCount, differenceCents } =
    stockCount;
  return (
    <RecordLink
      recordType="stockCount"
      recordId={id}
      title={joinCaption(
        formatRelativeDate(stockCount.businessDate, useToday()),
        formatInstant(occurredAt, useBusiness(), 'time'),
      )}
      caption={joinCaption(
        t('stock.count.lineCount', { count: lineCount }),
        t('stock.count.differenceCount', { count: differenceCount }),
      )}
    >
      {differenceCents !== undefined && (
        <Amount cents={differenceCents} hasPlusSign />
      )}
    </RecordLink>
  );
}

export function StockCountsScreen({ navigation }) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const query = useStockCountsQuery();
  return (
    <Screen>
      <StackHeader title={t('stock.count.history')} />
      <SyncBanner />
      <QueryView query={query}>
        {({ pages }) => (
          <CardList
            sections={[{ items: pages.flatMap(page => page.items) }]}
            renderItem={stockCount => <StockCountRow stockCount={stockCount} />}
            emptyState={
              <EmptyState
                illustration="receipt"
                title={t('stock.count.emptyTitle')}
                message={t('stock.count.emptyMessage')}
              />
            }
            pagedQuery={query}
            hasFloatingButton
          />
        )}
      </QueryView>
      {canWrite && (
        <FloatingButton
          label={t('stock.count.start')}
          icon={Plus}
          onPress={() => navigation.navigate('StockCountForm')}
        />
      )}
    </Screen>
  );
}
