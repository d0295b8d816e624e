import { isInStock } from '@dawnstall/domain/stock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../../api/products';
import { useMovementsQuery, useOpenLotsQuery } from '../../../api/stock';
import { IconButton } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList } from '../../../components/lists/CardList';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { QueueItemActions } from '../../../components/QueueItemActions';
import { useCanWrite } from '../../../store/session';
import { StockFooter } from '../StockFooter';
import { LotRow, MovementRow } from './ProductRows';
import { ProductSummaryCard } from './ProductSummaryCard';

function NoMovementsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="crate"
      title={t('stock.noMovementsTitle')}
      message={t('stock.noMovementsMessage')}
      isCompact
    />
  );
}

function ProductStock({ product }) {
  const { t } = useTranslation();
  const lots = useOpenLotsQuery(product).data ?? [];
  const movementsQuery = useMovementsQuery(product);
  return (
    <CardList
      header={
        <>
          <ProductSummaryCard product={product} />
          <QueryView query={movementsQuery} isInline>
            {movements => movements.length === 0 && <NoMovementsState />}
          </QueryView>
        </>
      }
      sections={[
        { title: t('stock.openLots'), items: lots },
        { title: t('stock.movements'), items: movementsQuery.data ?? [] },
      ]}
      renderItem={item =>
        item.recordType ? (
          <MovementRow movement={item} unit={product.unit} />
        ) : (
          <LotRow lot={item} category={product.category} />
        )
      }
      pagedQuery={movementsQuery}
    />
  );
}

function ProductContent({ product, onDiscard }) {
  const { t } = useTranslation();
  if (!product) {
    return (
      <ScreenContent canRefresh>
        <Notice tone="neutral" message={t('errors.not_found')} />
      </ScreenContent>
    );
  }
  if (product.queueItem) {
    return (
      <ScreenContent>
        {product.queueItem.error && (
          <QueueItemActions
            queueItem={product.queueItem}
            onDiscard={onDiscard}
          />
        )}
        <ProductSummaryCard product={product} />
        <NoMovementsState />
      </ScreenContent>
    );
  }
  return (
    <>
      <ProductStock product={product} />
      <StockFooter productId={product.id} hasStock={isInStock(product)} />
    </>
  );
}

export function ProductDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const canWrite = useCanWrite();
  const { productId } = route.params;
  const query = useProductsQuery();
  const product = query.data?.find(({ id }) => id === productId);
  return (
    <Screen>
      <StackHeader title={product?.name ?? t('products.product')}>
        {product && canWrite && (
          <IconButton
            label={t('products.edit')}
            icon={Pencil}
            onPress={() =>
              navigation.navigate('ProductForm', { recordId: productId })
            }
          />
        )}
      </StackHeader>
      <SyncBanner />
      <QueryView query={query}>
        {() => (
          <ProductContent product={product} onDiscard={navigation.goBack} />
        )}
      </QueryView>
    </Screen>
  );
}
