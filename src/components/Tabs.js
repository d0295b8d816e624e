import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { BarFontScale } from './fontScale';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_EQUAL_TAB_COUNT = 3;

/** Underlined tabs. They fill a screen's width, or with `isInCard` lead a card beside `accessory`. */
export function Tabs({ options, value, onChange, isInCard, accessory }) {
  const screenTabStyle =
    options.length > MAX_EQUAL_TAB_COUNT
      ? styles.proportionalTab
      : styles.equalTab;
  return (
    <Row canWrap gap={null} style={[styles.bar, !isInCard && styles.screenBar]}>
      <BarFontScale>
        <Row role="tablist" gap={isInCard ? 'md' : null} style={styles.list}>
          {options.map(option => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                aria-label={option.label}
                onPress={() => onChange(option.value)}
                style={[styles.tab, !isInCard && screenTabStyle]}
              >
                <Text
                  weight={isSelected ? 'bold' : 'medium'}
                  color={isSelected ? 'primary' : 'textSecondary'}
                  align="center"
                >
                  {option.label}
                </Text>
                {isSelected && <View style={styles.underline} />}
              </Touchable>
            );
          })}
        </Row>
      </BarFontScale>
      {accessory}
    </Row>
  );
}

/** The heading of a card that has one view, in the position of its tabs. */
export function CardHeading({ title, accessory }) {
  return (
    <Row isSpread style={[styles.bar, styles.heading]}>
      <Text role="heading" weight="bold" color="primary">
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
  screenBar: { backgroundColor: colors.card },
  heading: { minHeight: sizes.target + spacing.xs },
  list: { flexGrow: 1 },
  tab: {
    minHeight: sizes.target + spacing.xxs,
    minWidth: sizes.target,
    justifyContent: 'center',
  },
  equalTab: { flex: 1 },
  proportionalTab: { flexGrow: 1, flexShrink: 1 },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.primary,
  },
});
