import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chips';
import { SearchInput } from '../../../components/lists/SearchField';
import { memoizeControl } from '../../../components/memoizeControl';
import { Row } from '../../../components/Stack';

/** Its input is uncontrolled, so that a key renders only the results. `inputRef` can clear it. */
export const ProductSearchBar = memoizeControl(
  function ProductSearchBarContent({ inputRef, onShowAll, ...inputProps }) {
    const { t } = useTranslation();
    return (
      <Row>
        <SearchInput
          ref={inputRef}
          label={t('products.search')}
          style={styles.input}
          {...inputProps}
        />
        {onShowAll && (
          <Chip label={t('common.all')} icon={LayoutGrid} onPress={onShowAll} />
        )}
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  input: { flex: 1 },
});
