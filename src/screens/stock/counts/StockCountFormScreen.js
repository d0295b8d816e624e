import { RuleError } from '@dawnstall/domain/errors';
import { parseQty } from '@dawnstall/domain/quantity';
import {
  calculateDifferenceMilli,
  MAX_STOCK_COUNT_LINES,
} from '@dawnstall/domain/stock';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../../api/products';
import { createStockCount } from '../../../api/stock';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { useRecordId } from '../../../components/forms/useForm';
import {
  Footer,
  Screen,
  ScreenContent,
} from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList } from '../../../components/lists/CardList';
import { ListRow } from '../../../components/lists/ListRow';
import {
  NoResultsState,
  SearchToggle,
} from '../../../components/lists/SearchField';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { confirmAction } from '../../../components/overlays/Dialog';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { showToast } from '../../../components/overlays/Toast';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { ProgressPanel } from '../../../components/ProgressPanel';
import { QueryView } from '../../../components/QueryView';
import { Text } from '../../../components/Text';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useIsOnline } from '../../../store/connection';
import { formatQty } from '../../../utils/formatNumbers';
import { ProductSearchBar, useProductFilter } from '../ProductFilter';
import { CountKeypadSheet } from './CountKeypadSheet';
import { DifferenceBadge } from './DifferenceBadge';

function isCountable({ offInventory, archived, onHand }) {
  return !offInventory && (!archived || parseQty(onHand) !== 0);
}

function assertLineCount(lines) {
  if (lines.length > MAX_STOCK_COUNT_LINES) {
    throw new RuleError(
      'count_too_large',
      `lines (${lines.length}) exceeds ${MAX_STOCK_COUNT_LINES}`,
      {
        maxCount: MAX_STOCK_COUNT_LINES,
      },
    );
  }
}

function CountRow({ product, line, isSaving, onPress }) {
  const { t } = useTranslation();
  const { onHand, unit } = product;
  const isStale = line && line.expectedQty !== onHand && !isSaving;
  return (
    <ListRow
      leading={<ProductAvatar product={product} />}
      title={product.name}
      caption={t('stock.count.expectedQty', { qty: formatQty(onHand, unit) })}
      isDisabled={isSaving}
      onPress={onPress}
    >
      <Text variant="name" color={line ? 'text' : 'info'}>
        {line ? formatQty(line.countedQty, unit) : t('stock.count.enter')}
      </Text>
      {isStale && <Badge tone="warning" label={t('stock.count.stale')} />}
      {line && !isStale && <DifferenceBadge line={line} unit={unit} />}
    </ListRow>
  );
}

function NoCountableProductsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenContent canRefresh>
      <EmptyState
        illustration="crate"
        title={t('stock.count.noProductsTitle')}
        message={t('stock.count.noProductsMessage')}
        action={{
          label: t('stock.receive'),
          onPress: () => navigation.replace('ReceiveStock'),
        }}
      />
    </ScreenContent>
  );
}

function StockCountForm({ products, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const id = useRecordId();
  const [linesByProductId, setLinesByProductId] = useState({});
  const { matches, chips } = useProductFilter(products, searchText);
  const lines = compact(products.map(product => linesByProductId[product.id]));
  const differenceCount = lines.filter(
    line => calculateDifferenceMilli(line) !== 0,
  ).length;
  const submission = useAsyncAction(confirmAndSave);
  useDiscardGuard(lines.length > 0 && !submission.isRunning);

  async function confirmAndSave() {
    assertLineCount(lines);
    const isConfirmed =
      differenceCount === 0 ||
      (await confirmAction({
        title: t('stock.count.confirmTitle', { count: differenceCount }),
        message: t('stock.count.confirmMessage'),
        confirmLabel: t('stock.count.confirm'),
      }));
    if (isConfirmed) {
      await createStockCount({ id, lines });
      showToast(t('stock.count.saved'));
      navigation.replace('StockCountDetail', { stockCountId: id });
    }
  }

  function openKeypad(product) {
    openOverlay(CountKeypadSheet, {
      products: matches,
      initialIndex: matches.indexOf(product),
      linesByProductId,
      onChangeLine: (productId, line) =>
        setLinesByProductId(current => ({ ...current, [productId]: line })),
    });
  }

  return (
    <>
      <CardList
        header={
          <>
            {!isOnline && <Notice message={t('stock.count.offlineHint')} />}
            <ProgressPanel
              label={t('stock.count.progress', {
                number: lines.length,
                total: products.length,
              })}
              valueLabel={
                lines.length > 0 &&
                t('stock.count.differenceCount', { count: differenceCount })
              }
              fraction={lines.length / products.length}
              tone="info"
            />
            {chips}
          </>
        }
        sections={[{ items: matches }]}
        renderItem={product => (
          <CountRow
            product={product}
            line={linesByProductId[product.id]}
            isSaving={submission.isRunning}
            onPress={() => openKeypad(product)}
          />
        )}
        emptyState={<NoResultsState />}
      />
      <Footer>
        <ErrorNotice error={submission.error} />
        <Button
          label={t('stock.count.save')}
          isDisabled={lines.length === 0}
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      </Footer>
    </>
  );
}

export function StockCountFormScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(null);
  const query = useProductsQuery();
  const products = useMemo(
    () => query.data?.filter(isCountable) ?? [],
    [query.data],
  );
  return (
    <Screen>
      <StackHeader title={t('stock.count.title')}>
        {products.length > 0 && (
          <SearchToggle searchText={searchText} onChange={setSearchText} />
        )}
      </StackHeader>
      <SyncBanner />
      <ProductSearchBar searchText={searchText} onChange={setSearchText} />
      <QueryView query={query}>
        {() =>
          products.length > 0 ? (
            <StockCountForm products={products} searchText={searchText} />
          ) : (
            <NoCountableProductsState />
          )
        }
      </QueryView>
    </Screen>
  );
}
