import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { IconAvatar } from '../Avatar';
import { RowCard } from '../Card';
import { EmptyState } from '../EmptyState';
import { CardList } from '../lists/CardList';
import { ListRow } from '../lists/ListRow';
import { NoResultsState, SearchField } from '../lists/SearchField';
import { useRankedSearch } from '../lists/useRankedSearch';
import { QueryView } from '../QueryView';
import { Sheet } from './Sheet';

function NoRecordsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="stall"
      title={t('common.noRecordsTitle')}
      message={t('common.noRecordsMessage')}
      isCompact
    />
  );
}

/**
 * A searchable choice among `selectRecords(query.data)`. `action` (`{ label, icon, onPress }`) is a
 * row above the records, such as "Add new"; its `onPress` receives the search text.
 */
export function PickerSheet({
  title,
  searchLabel,
  query,
  selectRecords,
  renderRecord,
  action,
  emptyState = <NoRecordsState />,
  onClose,
}) {
  const [searchText, setSearchText] = useState('');
  const records = useMemo(
    () => selectRecords(query.data ?? []),
    [query.data, selectRecords],
  );
  const matches = useRankedSearch(records, searchText);
  const actionCard = action && (
    <RowCard>
      <ListRow
        leading={<IconAvatar icon={action.icon ?? Plus} tone="info" />}
        title={action.label}
        onPress={() => action.onPress(searchText.trim())}
      />
    </RowCard>
  );
  return (
    <Sheet title={title} onDismiss={onClose} isFullHeight>
      <SearchField
        label={searchLabel}
        value={searchText}
        onChange={setSearchText}
        style={styles.search}
      />
      <QueryView query={query}>
        {() => (
          <CardList
            header={actionCard}
            sections={[{ items: matches }]}
            renderItem={renderRecord}
            emptyState={searchText ? <NoResultsState /> : emptyState}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
});
