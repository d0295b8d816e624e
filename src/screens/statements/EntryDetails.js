import { StyleSheet } from 'react-native';
import { SplitRow } from '../../components/lists/ListRow';
import { Row } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { spacing } from '../../theme';
import { listEntryDetails } from './formatEntries';

/** The goods, discount and crates of an entry. `textProps` go to each text. */
export function EntryDetails({ entry, ...textProps }) {
  return listEntryDetails(entry).map(({ name, description, amount }, index) => (
    <SplitRow key={index} trailing={<Caption {...textProps}>{amount}</Caption>}>
      <Row gap={null} canWrap style={styles.item}>
        <Caption color="text" {...textProps}>
          {name}
        </Caption>
        <Caption {...textProps}>{description}</Caption>
      </Row>
    </SplitRow>
  ));
}

const styles = StyleSheet.create({
  item: { columnGap: spacing.sm },
});
