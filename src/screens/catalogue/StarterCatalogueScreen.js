import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useProductsQuery } from '../../api/products';
import { IconAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow, SectionHeading } from '../../components/lists/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { openOverlay } from '../../components/overlays/overlayStore';
import { showToast } from '../../components/overlays/Toast';
import { formatCategory } from '../../components/products/categories';
import { NewProductSheet } from '../../components/products/NewProductSheet';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TileGrid } from '../../components/TileGrid';
import { useAsyncAction } from '../../components/useAsyncAction';
import { submitRecord } from '../../sync/submitRecord';
import { ProduceTile } from './ProduceTile';
import { useStarterSelection } from './useStarterSelection';

function submitSuggestion({ id, name, category, unit }) {
  return submitRecord({
    type: 'product',
    body: {
      id,
      name,
      category,
      unit,
      defaultPriceCents: 0,
      offInventory: true,
    },
  });
}

function SuggestionGrids({ suggestions, onToggle }) {
  const suggestionsByCategory = groupBy(
    suggestions,
    ({ category }) => category,
  );
  return Object.keys(suggestionsByCategory).map(category => (
    <Column key={category} gap="sm">
      <SectionHeading title={formatCategory(category)} />
      <TileGrid>
        {suggestionsByCategory[category].map(suggestion => (
          <ProduceTile
            key={suggestion.key}
            product={suggestion}
            isSelected={Boolean(suggestion.id)}
            onPress={() => onToggle(suggestion)}
          />
        ))}
      </TileGrid>
    </Column>
  ));
}

function StarterCatalogue({ products }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { suggestions, selection, toggleSuggestion } =
    useStarterSelection(products);
  const count = selection.length;
  const submission = useAsyncAction(async () => {
    const results = await Promise.all(selection.map(submitSuggestion));
    showToast(
      results.every(result => result.isSynced)
        ? t('catalogue.added', { count })
        : t('sync.savedOnPhone'),
    );
    navigation.goBack();
  });
  useDiscardGuard(count > 0 && !submission.isRunning);

  async function addOwnProduct() {
    const product = await openOverlay(NewProductSheet, {
      name: '',
      offInventory: true,
    });
    if (product) {
      showToast(t('common.savedRecord', { name: product.name }));
    }
  }

  if (suggestions.length === 0) {
    return (
      <ScreenContent>
        <EmptyState
          illustration="crate"
          title={t('catalogue.completeTitle')}
          message={t('catalogue.completeMessage')}
          action={{ label: t('catalogue.addOwn'), onPress: addOwnProduct }}
        />
      </ScreenContent>
    );
  }
  return (
    <>
      <ScreenContent gap="lg">
        <Column gap="xs">
          <Text role="heading" variant="heading" color="primary">
            {t('catalogue.heading')}
          </Text>
          <Text color="textSecondary">{t('catalogue.hint')}</Text>
        </Column>
        <RowCard>
          <ListRow
            leading={<IconAvatar icon={Plus} tone="info" />}
            title={t('catalogue.addOwn')}
            caption={t('catalogue.addOwnHint')}
            onPress={addOwnProduct}
            hasChevron
          />
        </RowCard>
        <SuggestionGrids
          suggestions={suggestions}
          onToggle={suggestion =>
            !submission.isRunning && toggleSuggestion(suggestion)
          }
        />
      </ScreenContent>
      <Footer>
        <ErrorNotice error={submission.error} />
        <Button
          label={
            count > 0
              ? t('catalogue.submit', { count })
              : t('catalogue.selectPrompt')
          }
          isDisabled={count === 0}
          isBusy={submission.isRunning}
          onPress={submission.run}
        />
      </Footer>
    </>
  );
}

export function StarterCatalogueScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('catalogue.title')} />
      <QueryView query={useProductsQuery()}>
        {products => <StarterCatalogue products={products} />}
      </QueryView>
    </Screen>
  );
}
