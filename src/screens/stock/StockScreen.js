import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty } from '@dawnstall/domain/quantity';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/products';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureStrip } from '../../components/FigureStrip';
import { Footer, Screen } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { CardList, ListToolbar } from '../../components/lists/CardList';
import { createArchiveSections } from '../../components/lists/createArchiveSections';
import {
  NoResultsState,
  SearchField,
  SearchToggle,
} from '../../components/lists/SearchField';
import { useFuzzySearch } from '../../components/lists/useFuzzySearch';
import { QueryView } from '../../components/QueryView';
import { useCapability } from '../../store/session';
import { StockRow } from './StockRow';

function StockFigures({ products }) {
  const { t } = useTranslation();
  const canViewFinance = useCapability('viewFinance');
  const oversoldCount = products.filter(
    product => parseQty(product.onHand) < 0,
  ).length;
  return (
    <Card>
      <FigureStrip
        figures={[
          canViewFinance && {
            label: t('stock.value'),
            cents: sumBy(products, product => product.valueCents ?? 0),
          },
          {
            label: t('stock.productCount'),
            text: String(products.filter(product => !product.archived).length),
          },
          {
            label: t('stock.oversold'),
            text: String(oversoldCount),
            color: oversoldCount > 0 ? 'error' : 'text',
          },
        ]}
      />
    </Card>
  );
}

function StockList({ products, searchText }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = useFuzzySearch(products, searchText);
  const addAction = {
    label: t('products.add'),
    variant: 'secondary',
    onPress: () => navigation.navigate('ProductForm'),
  };
  return (
    <CardList
      header={
        products.length > 0 &&
        !searchText && <StockFigures products={products} />
      }
      sections={createArchiveSections(matches)}
      renderItem={product => (
        <StockRow
          product={product}
          onPress={() =>
            navigation.navigate('ProductForm', { recordId: product.id })
          }
        />
      )}
      emptyState={
        searchText ? (
          <NoResultsState action={addAction} />
        ) : (
          <EmptyState
            illustration="crate"
            title={t('stock.emptyTitle')}
            message={t('stock.emptyMessage')}
            action={addAction}
          />
        )
      }
    />
  );
}

export function StockScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState(null);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Stock')}>
        <SearchToggle searchText={searchText} onChange={setSearchText} />
        <IconButton
          label={t('products.add')}
          icon={Plus}
          onPress={() => navigation.navigate('ProductForm')}
        />
      </TabHeader>
      <SyncBanner />
      {searchText !== null && (
        <ListToolbar>
          <SearchField
            label={t('products.search')}
            value={searchText}
            onChange={setSearchText}
            autoFocus
          />
        </ListToolbar>
      )}
      <QueryView query={useProductsQuery()}>
        {products => <StockList products={products} searchText={searchText} />}
      </QueryView>
      <Footer>
        <Button
          label={t('stock.receive')}
          onPress={() => navigation.navigate('ReceiveStock')}
        />
      </Footer>
    </Screen>
  );
}
