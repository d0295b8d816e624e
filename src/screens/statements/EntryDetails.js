import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { spacing } from '../../theme';
import { listEntryDetails } from './formatEntries';

/** The goods, discount and crates of an entry. `textProps` go to each text. */
export function EntryDetails({ entry, ...textProps }) {
  return listEntryDetails(entry).map(({ name, description, amount }, index) => (
    <Row key={index} style={styles.detail}>
      <Row gap={null} canWrap style={styles.item}>
        <Caption color="text" {...textProps}>
          {name}
        </Caption>
        <Caption {...textProps}>{description}</Caption>
      </Row>
      <Caption {...textProps}>{amount}</Caption>
    </Row>
  ));
}

const styles = StyleSheet.create({
  detail: { alignItems: 'flex-start' },
  item: { flex: 1, columnGap: spacing.sm },
});
