import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from '../../components/lists/ListRow';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../theme';

/** A row above a bar of length `fraction`. `note` takes the whole width, and `children` the right side. */
export function RankedRow({
  leading,
  title,
  caption,
  note,
  fraction,
  onPress,
  children,
}) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {leading}
        <Column isFlexible gap="xs">
          <SplitRow trailing={children}>
            <Text variant="name" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(caption) && <Caption>{caption}</Caption>}
          </SplitRow>
          <View aria-hidden style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${clamp(fraction || 0, 0, 1) * 100}%` },
              ]}
            />
          </View>
          {Boolean(note) && <Caption>{note}</Caption>}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  track: { backgroundColor: colors.tint, borderRadius: radii.pill },
  bar: {
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.secondary,
  },
});
