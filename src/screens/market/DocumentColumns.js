import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Stack';

const DOCUMENT_TYPES = ['cert', 'origin'];

/** Shows `renderDocument(type, label)` for the two required documents, side by side. */
export function DocumentColumns({ renderDocument }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.row}>
      {DOCUMENT_TYPES.map(type => {
        const label = t(`market.documents.${type}`);
        return (
          <Column key={type} role="group" aria-label={label} isFlexible>
            {renderDocument(type, label)}
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
