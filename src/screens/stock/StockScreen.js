import { isInStock } from '@dawnstall/domain/stock';
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import PackageX from 'lucide-react-native/icons/package-x';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConsignedLotsQuery } from '../../api/consignments';
import { useProductsQuery } from '../../api/products';
import { IconButton, TextButton } from '../../components/Button';
import { ReceivedConsignmentsLink } from '../../components/consignments/ConsignmentsLink';
import { EmptyState } from '../../components/EmptyState';
import { ImportButton } from '../../components/imports/ImportButton';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { CardList } from '../../components/lists/CardList';
import { createArchiveSections } from '../../components/lists/createArchiveSections';
import {
  NoResultsState,
  SearchToggle,
} from '../../components/lists/SearchField';
import { showActionMenu } from '../../components/overlays/OptionSheet';
import { isRouteLocked } from '../../components/plan/writeRoutes';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Stack';
import { useBusiness, useCanWrite } from '../../store/session';
import { spacing } from '../../theme';
import { ProductSearchBar, useProductFilter } from './ProductFilter';
import { StockFigures } from './StockFigures';
import { StockFooter } from './StockFooter';
import { StockRow } from './StockRow';

const MENU_ITEMS = [
  { labelKey: 'consignments.title', icon: Truck, routeName: 'Consignments' },
  {
    labelKey: 'stock.count.start',
    icon: ClipboardCheck,
    routeName: 'StockCountForm',
  },
  { labelKey: 'losses.history', icon: PackageX, routeName: 'Losses' },
  {
    labelKey: 'stock.count.history',
    icon: ClipboardList,
    routeName: 'StockCounts',
  },
  {
    labelKey: 'stock.pickCommonProduce',
    icon: ShoppingBasket,
    routeName: 'StarterCatalogue',
  },
];

function EmptyCatalogue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  return (
    <ScreenContent canRefresh gap={null}>
      <EmptyState
        illustration="crate"
        title={t('stock.emptyTitle')}
        message={t('stock.emptyMessage')}
        action={
          canWrite && {
            label: t('stock.pickCommonProduce'),
            onPress: () => navigation.navigate('StarterCatalogue'),
          }
        }
      />
      {canWrite && (
        <Row gap={null} canWrap style={styles.links}>
          <TextButton
            label={t('stock.addOwnProduct')}
            onPress={() => navigation.navigate('ProductForm')}
          />
          <ImportButton kind="products" />
        </Row>
      )}
    </ScreenContent>
  );
}

function StockList({ products, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const { matches, chips } = useProductFilter(products, searchText);
  return (
    <CardList
      header={
        searchText ? null : (
          <>
            <StockFigures products={products} />
            <ReceivedConsignmentsLink />
            {chips}
          </>
        )
      }
      sections={createArchiveSections(matches)}
      renderItem={product => (
        <StockRow
          product={product}
          onPress={() =>
            navigation.navigate('ProductDetail', { productId: product.id })
          }
        />
      )}
      emptyState={
        <NoResultsState
          action={
            canWrite && {
              label: t('products.add'),
              variant: 'secondary',
              onPress: () => navigation.navigate('ProductForm'),
            }
          }
        />
      }
    />
  );
}

export function StockScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(null);
  const business = useBusiness();
  const query = useProductsQuery();
  const hasConsignedLots = useConsignedLotsQuery().data?.length > 0;

  function openMenu() {
    showActionMenu({
      title: t('common.tabs.Stock'),
      actions: MENU_ITEMS.filter(
        item => !isRouteLocked(item.routeName, business),
      ).map(({ labelKey, icon, routeName }) => ({
        label: t(labelKey),
        icon,
        onPress: () => navigation.navigate(routeName),
      })),
    });
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Stock')}>
        {(query.data?.length !== 0 || searchText !== null) && (
          <SearchToggle searchText={searchText} onChange={setSearchText} />
        )}
        {!business.isReadOnly && (
          <IconButton
            label={t('products.add')}
            icon={Plus}
            onPress={() => navigation.navigate('ProductForm')}
          />
        )}
        <IconButton
          label={t('stock.more')}
          icon={Ellipsis}
          onPress={openMenu}
        />
      </TabHeader>
      <SyncBanner />
      <ProductSearchBar searchText={searchText} onChange={setSearchText} />
      <QueryView query={query}>
        {products =>
          products.length > 0 ? (
            <StockList products={products} searchText={searchText} />
          ) : (
            <EmptyCatalogue />
          )
        }
      </QueryView>
      <StockFooter hasStock={hasConsignedLots || query.data?.some(isInStock)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: spacing.xl },
});
