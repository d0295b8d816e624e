import { MAX_NAME_LENGTH } from '@dawnstall/domain/limits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../theme';
import { IconButton } from '../Button';
import { EmptyState } from '../EmptyState';
import { Input } from '../forms/Input';
import { ListToolbar } from './CardList';

const SEARCH_ICON = <Search size={sizes.icon} color={colors.textSecondary} />;

export function SearchInput({ label, canClear, onClear, style, ...props }) {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={SEARCH_ICON}
      trailing={
        canClear && (
          <IconButton
            label={t('common.clearSearch')}
            icon={X}
            color="textSecondary"
            onPress={onClear}
          />
        )
      }
      style={[styles.field, style]}
      {...props}
    />
  );
}

export function SearchField({ value, onChange, ...props }) {
  return (
    <SearchInput
      value={value}
      canClear={value !== ''}
      onChangeText={onChange}
      onClear={() => onChange('')}
      {...props}
    />
  );
}

/** A `SearchField` that stays above a list. */
export function SearchToolbar(props) {
  return (
    <ListToolbar>
      <SearchField {...props} />
    </ListToolbar>
  );
}

/** Opens and closes a header's search. `searchText` is null while it is closed. */
export function SearchToggle({ searchText, onChange }) {
  const { t } = useTranslation();
  return searchText === null ? (
    <IconButton
      label={t('common.search')}
      icon={Search}
      onPress={() => onChange('')}
    />
  ) : (
    <IconButton
      label={t('common.closeSearch')}
      icon={X}
      onPress={() => onChange(null)}
    />
  );
}

export function NoResultsState({ action }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={action}
      isCompact
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: sizes.target, paddingRight: 0 },
});
