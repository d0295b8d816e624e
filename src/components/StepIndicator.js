import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../theme';
import { Avatar } from './Avatar';
import { BarFontScale } from './fontScale';
import { Column, Row } from './Stack';
import { Text } from './Text';

function Connector({ isVisible, isReached }) {
  return (
    <View
      style={[
        styles.connector,
        isVisible && (isReached ? styles.reached : styles.upcoming),
      ]}
    />
  );
}

function StepMarker({ number, isCurrent, isComplete }) {
  if (isComplete && !isCurrent) {
    return (
      <Avatar size={sizes.iconLarge} backgroundColor={colors.success}>
        <Check
          size={sizes.iconSmall}
          strokeWidth={3}
          color={colors.textInverse}
        />
      </Avatar>
    );
  }
  return (
    <Avatar
      size={sizes.iconLarge}
      backgroundColor={isCurrent ? colors.primary : colors.tint}
    >
      <Text
        variant="chip"
        weight="bold"
        color={isCurrent ? 'textInverse' : 'neutral'}
        allowFontScaling={false}
      >
        {number}
      </Text>
    </Avatar>
  );
}

/** The progress of a step form, shown beneath the header. Each of `steps` is `{ label, isComplete }`. */
export function StepIndicator({ steps, currentIndex }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={steps[currentIndex].label}
      aria-valuetext={`${currentIndex + 1}/${steps.length}`}
      style={styles.bar}
    >
      {steps.map(({ label, isComplete }, index) => (
        <Column key={label} gap="xs" isFlexible>
          <Row gap="xs">
            <Connector
              isVisible={index > 0}
              isReached={index <= currentIndex}
            />
            <StepMarker
              number={index + 1}
              isCurrent={index === currentIndex}
              isComplete={isComplete}
            />
            <Connector
              isVisible={index < steps.length - 1}
              isReached={index < currentIndex}
            />
          </Row>
          <BarFontScale>
            <Text
              variant="chip"
              weight={index === currentIndex ? 'bold' : 'regular'}
              color={index === currentIndex ? 'primary' : 'textSecondary'}
              align="center"
            >
              {label}
            </Text>
          </BarFontScale>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
  },
  connector: { flex: 1, height: spacing.xxs },
  reached: { backgroundColor: colors.success },
  upcoming: { backgroundColor: colors.controlBorder },
});
