import { omit } from 'es-toolkit';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProductsQuery } from '../../api/products';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useRecordId } from '../../components/forms/useForm';
import { Footer, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import {
  NoResultsState,
  SearchToolbar,
} from '../../components/lists/SearchField';
import { useRankedSearch } from '../../components/lists/useRankedSearch';
import { ErrorNotice } from '../../components/Notice';
import { openOverlay } from '../../components/overlays/overlayStore';
import { showToast } from '../../components/overlays/Toast';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import {
  formatAvailability,
  selectActiveProducts,
} from '../../components/products/ProductPickerSheet';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Stack';
import { SyncBadge } from '../../components/SyncBadge';
import { FittedText } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { findQueueItem } from '../../store/offlineQueue';
import { useCanWrite } from '../../store/session';
import { submitRecord } from '../../sync/submitRecord';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatAmount, formatUnitPrice } from '../../utils/formatNumbers';
import { PriceKeypadSheet } from './PriceKeypadSheet';

function PreviousPrice({ previousCents, priceCents }) {
  const { t } = useTranslation();
  const TrendIcon = priceCents > previousCents ? TrendingUp : TrendingDown;
  return (
    <>
      <TrendIcon size={sizes.iconSmall} color={colors.textSecondary} />
      <FittedText variant="caption" color="textSecondary">
        {t('prices.previous', { amount: formatAmount(previousCents) })}
      </FittedText>
    </>
  );
}

function PriceRow({ product, priceCents, onPress }) {
  const { t } = useTranslation();
  const isChanged = priceCents !== product.defaultPriceCents;
  return (
    <ListRow
      leading={<ProductAvatar product={product} />}
      title={product.name}
      caption={!isChanged && formatAvailability(product)}
      badge={
        isChanged ? (
          <PreviousPrice
            previousCents={product.defaultPriceCents}
            priceCents={priceCents}
          />
        ) : (
          product.priceQueueItem && (
            <SyncBadge queueItem={product.priceQueueItem} />
          )
        )
      }
      onPress={onPress}
    >
      <Row style={[styles.price, isChanged && styles.changedPrice]}>
        <FittedText
          variant="name"
          color={isChanged ? 'textInverse' : 'primary'}
        >
          {priceCents > 0
            ? formatUnitPrice(priceCents, product.unit)
            : t('prices.unset')}
        </FittedText>
      </Row>
    </ListRow>
  );
}

function getQueuedCentsById(recordId) {
  const prices = findQueueItem(recordId)?.body.prices ?? [];
  return Object.fromEntries(
    prices.map(price => [price.productId, price.defaultPriceCents]),
  );
}

function submitPriceList(recordId, products, centsById) {
  return submitRecord({
    type: 'priceList',
    body: {
      id: recordId,
      prices: products.map(({ id }) => ({
        productId: id,
        defaultPriceCents: centsById[id],
      })),
    },
    labels: {
      productsById: Object.fromEntries(
        products.map(({ id, name, unit }) => [id, { name, unit }]),
      ),
    },
    dependencyIds: products.map(({ id }) => id),
  });
}

/** With a `recordId` param, it edits that rejected price list from the offline queue. */
export function PriceListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const canEdit = useCanWrite();
  const recordId = useRecordId(route.params?.recordId);
  const query = useProductsQuery({ isRanked: true });
  const products = useMemo(
    () => selectActiveProducts(query.data ?? []),
    [query.data],
  );
  const [searchText, setSearchText] = useState('');
  const matches = useRankedSearch(products, searchText);
  const [changedCentsById, setChangedCentsById] = useState(() =>
    getQueuedCentsById(recordId),
  );
  const changedProducts = products.filter(({ id }) => id in changedCentsById);
  const changeCount = changedProducts.length;
  const getPriceCents = product =>
    changedCentsById[product.id] ?? product.defaultPriceCents;
  const submission = useAsyncAction(async () => {
    const { isSynced } = await submitPriceList(
      recordId,
      changedProducts,
      changedCentsById,
    );
    showToast(
      isSynced
        ? t('prices.saved', { count: changeCount })
        : t('sync.savedOnPhone'),
    );
    navigation.goBack();
  });
  useDiscardGuard(changeCount > 0 && !submission.isRunning);

  function changePrice({ id, defaultPriceCents }, cents) {
    setChangedCentsById(current =>
      cents === defaultPriceCents
        ? omit(current, [id])
        : { ...current, [id]: cents },
    );
  }

  function editPrices(firstProduct) {
    openOverlay(PriceKeypadSheet, {
      products: matches.slice(matches.indexOf(firstProduct)),
      getPriceCents,
      onChange: changePrice,
    });
  }

  const emptyState = searchText ? (
    <NoResultsState />
  ) : (
    <EmptyState
      illustration="crate"
      title={t('prices.emptyTitle')}
      message={t('prices.emptyMessage')}
      action={
        canEdit && {
          label: t('products.add'),
          onPress: () => navigation.navigate('ProductForm'),
        }
      }
    />
  );
  return (
    <Screen>
      <StackHeader title={t('prices.title')} />
      <SyncBanner />
      {products.length > 0 && (
        <SearchToolbar
          label={t('products.search')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <QueryView query={query}>
        {() => (
          <CardList
            sections={[
              { title: canEdit ? t('prices.hint') : undefined, items: matches },
            ]}
            renderItem={product => (
              <PriceRow
                product={product}
                priceCents={getPriceCents(product)}
                onPress={canEdit ? () => editPrices(product) : undefined}
              />
            )}
            emptyState={emptyState}
          />
        )}
      </QueryView>
      {changeCount > 0 && (
        <Footer>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('prices.save', { count: changeCount })}
            isBusy={submission.isRunning}
            onPress={submission.run}
          />
        </Footer>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  price: {
    maxWidth: '100%',
    padding: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
  },
  changedPrice: { backgroundColor: colors.secondary },
});
