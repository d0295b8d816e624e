import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { Divider } from '../Card';
import { BarFontScale } from '../fontScale';
import { useBottomInset } from '../layout/useBottomInset';
import { useRefreshControl } from '../layout/useRefreshControl';
import { ErrorNotice } from '../Notice';
import { ListCell } from './ListCell';
import { SectionHeading } from './ListRow';

// A paged list keeps its first visible cell in place when records are added above it. At the top
// that is this empty cell, so a new record appears instead of being scrolled out of view.
const TOP_CELL = { type: 'top', key: 'top' };
const NO_SCROLL_ANCHORING = { disabled: true };
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };
// When a search shortens a list above the keyboard, FlashList 2.3 can leave a pooled cell past the
// end of the data, and throws on rendering it. A paged list's search mounts a new list instead.
const SEARCHABLE_POOL_SIZE = 0;

function flattenSections(sections) {
  return sections
    .filter(section => section.items.length > 0)
    .flatMap(({ items, ...section }) => [
      ...(section.title
        ? [{ ...section, type: 'heading', key: section.title }]
        : []),
      ...items.map((item, index) => ({
        type: 'row',
        key: item.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}

function PagingFooter({ query }) {
  const { t } = useTranslation();
  if (query.isFetchNextPageError) {
    return (
      <ErrorNotice
        error={query.error}
        action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
      />
    );
  }
  return query.isFetchingNextPage ? (
    <ActivityIndicator
      color={colors.secondary}
      aria-label={t('common.loading')}
    />
  ) : null;
}

/**
 * A virtualised list with pull to refresh that draws each of `sections` (`{ title, accessory,
 * items }`) as a card. With `pagedQuery` it fetches the next page near the end.
 */
export function CardList({
  sections,
  renderItem,
  header,
  emptyState,
  pagedQuery,
  hasFloatingButton,
}) {
  const refreshControl = useRefreshControl();
  const paddingBottom =
    useBottomInset() +
    (hasFloatingButton ? sizes.button + spacing.xl : spacing.xs);
  const cells = flattenSections(sections);

  function renderCell({ item: cell }) {
    if (cell === TOP_CELL) {
      return null;
    }
    return cell.type === 'heading' ? (
      <SectionHeading title={cell.title} style={styles.heading}>
        {cell.accessory}
      </SectionHeading>
    ) : (
      <View
        style={[
          styles.row,
          cell.isFirst && styles.firstRow,
          cell.isLast && styles.lastRow,
        ]}
      >
        {!cell.isFirst && <Divider isInset />}
        {renderItem(cell.item)}
      </View>
    );
  }

  function fetchNextPage() {
    if (pagedQuery?.hasNextPage && !pagedQuery.isFetchingNextPage) {
      pagedQuery.fetchNextPage();
    }
  }

  function reportViewport({ viewableItems }) {
    if (viewableItems.length > 0) {
      pagedQuery?.setViewport({
        visibleIds: viewableItems.flatMap(({ item }) => item?.item?.id ?? []),
        isAtTop: viewableItems[0].item === TOP_CELL,
      });
    }
  }

  return (
    <FlashList
      data={pagedQuery && cells.length > 0 ? [TOP_CELL, ...cells] : cells}
      renderItem={renderCell}
      keyExtractor={cell => String(cell.key)}
      getItemType={cell => cell.type}
      CellRendererComponent={ListCell}
      maxItemsInRecyclePool={pagedQuery ? undefined : SEARCHABLE_POOL_SIZE}
      ListHeaderComponent={
        <View style={[styles.header, header && styles.filledHeader]}>
          {header}
        </View>
      }
      ListEmptyComponent={emptyState}
      ListFooterComponent={pagedQuery && <PagingFooter query={pagedQuery} />}
      onViewableItemsChanged={reportViewport}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={
        pagedQuery ? undefined : NO_SCROLL_ANCHORING
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

/** Search and filters that stay above a list while it scrolls or reloads. */
export function ListToolbar({ children }) {
  return (
    <View style={[styles.header, styles.toolbar]}>
      <BarFontScale>{children}</BarFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.md },
  filledHeader: { paddingBottom: spacing.md },
  // Overlaps the list's top padding, so that rows scroll out of view below a margin.
  toolbar: {
    zIndex: 1,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.page,
  },
  heading: { paddingBottom: spacing.sm },
  row: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
