import { omit } from 'es-toolkit';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { updatePrices, useProductsQuery } from '../../api/products';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Footer, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { CardList, ListToolbar } from '../../components/lists/CardList';
import { ListRow } from '../../components/lists/ListRow';
import {
  NoResultsState,
  SearchField,
} from '../../components/lists/SearchField';
import { useRankedSearch } from '../../components/lists/useRankedSearch';
import { ErrorNotice, Notice } from '../../components/Notice';
import { openOverlay } from '../../components/overlays/overlayStore';
import { showToast } from '../../components/overlays/Toast';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import {
  formatAvailability,
  selectActiveProducts,
} from '../../components/products/ProductPickerSheet';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useIsOnline } from '../../store/connection';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatAmount, formatUnitPrice } from '../../utils/formatNumbers';
import { PriceKeypadSheet } from './PriceKeypadSheet';

function PriceRow({ product, priceCents, onPress }) {
  const { t } = useTranslation();
  const isChanged = priceCents !== product.defaultPriceCents;
  const TrendIcon =
    priceCents > product.defaultPriceCents ? TrendingUp : TrendingDown;
  return (
    <ListRow
      leading={<ProductAvatar product={product} />}
      title={product.name}
      caption={
        isChanged
          ? t('prices.previous', {
              amount: formatAmount(product.defaultPriceCents),
            })
          : formatAvailability(product)
      }
      onPress={onPress}
    >
      <Row gap="xs" style={[styles.price, isChanged && styles.changedPrice]}>
        {isChanged && (
          <TrendIcon size={sizes.iconSmall} color={colors.textInverse} />
        )}
        <Text variant="name" color={isChanged ? 'textInverse' : 'primary'}>
          {priceCents > 0
            ? formatUnitPrice(priceCents, product.unit)
            : t('prices.unset')}
        </Text>
      </Row>
    </ListRow>
  );
}

export function PriceListScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useProductsQuery({ isRanked: true });
  const products = useMemo(
    () => selectActiveProducts(query.data ?? []),
    [query.data],
  );
  const [searchText, setSearchText] = useState('');
  const matches = useRankedSearch(products, searchText);
  const [changedCentsById, setChangedCentsById] = useState({});
  const prices = products
    .filter(({ id }) => id in changedCentsById)
    .map(({ id }) => ({
      productId: id,
      defaultPriceCents: changedCentsById[id],
    }));
  const getPriceCents = product =>
    changedCentsById[product.id] ?? product.defaultPriceCents;
  const submission = useAsyncAction(async () => {
    await updatePrices(prices);
    showToast(t('prices.saved', { count: prices.length }));
    navigation.goBack();
  });
  useDiscardGuard(prices.length > 0 && !submission.isRunning);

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
      action={{
        label: t('products.add'),
        onPress: () => navigation.navigate('ProductForm'),
      }}
    />
  );
  return (
    <Screen>
      <StackHeader title={t('prices.title')} />
      {products.length > 0 && (
        <ListToolbar>
          {!isOnline && (
            <Notice tone="warning" message={t('prices.needsConnection')} />
          )}
          <SearchField
            label={t('products.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </ListToolbar>
      )}
      <QueryView query={query}>
        {() => (
          <CardList
            sections={[{ title: t('prices.hint'), items: matches }]}
            renderItem={product => (
              <PriceRow
                product={product}
                priceCents={getPriceCents(product)}
                onPress={() => editPrices(product)}
              />
            )}
            emptyState={emptyState}
          />
        )}
      </QueryView>
      {prices.length > 0 && (
        <Footer>
          <ErrorNotice error={submission.error} />
          <Button
            label={t('prices.save', { count: prices.length })}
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
    padding: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
  },
  changedPrice: { backgroundColor: colors.secondary },
});
