import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme';
import { SecondaryBar } from '../layout/HeaderBars';
import { memoizeControl } from '../memoizeControl';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The slate header tier that names an order's counterparty. `onChange` makes it a picker. */
export const CounterpartyBar = memoizeControl(function CounterpartyBarContent({
  name,
  note,
  onChange,
}) {
  return (
    <SecondaryBar>
      <Touchable onPress={onChange} style={styles.name}>
        <UserRound
          size={sizes.icon}
          color={colors.textInverse}
          style={styles.fixed}
        />
        <Text variant="name" color="textInverse" numberOfLines={1}>
          {name}
        </Text>
        {onChange && (
          <ChevronDown
            size={sizes.iconSmall}
            color={colors.textInverse}
            style={styles.fixed}
          />
        )}
      </Touchable>
      {Boolean(note) && (
        <Text
          variant="label"
          weight="regular"
          color="textInverse"
          style={styles.fixed}
        >
          {note}
        </Text>
      )}
    </SecondaryBar>
  );
});

const styles = StyleSheet.create({
  name: {
    flex: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  fixed: { flexShrink: 0 },
});
