import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../components/Amount';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { radii, sizes, spacing, tones } from '../../theme';
import { describeDifference } from './figures';

/** Compares the count with `expectedCents` while it is typed. `countedCents` is undefined until then. */
export function DifferencePanel({ expectedCents, countedCents }) {
  const { t } = useTranslation();
  const {
    label,
    tone,
    icon: Icon,
  } = countedCents === undefined
    ? { tone: 'neutral' }
    : describeDifference(countedCents - expectedCents);
  return (
    <Row
      isSpread
      canWrap
      aria-live="polite"
      style={[styles.panel, { backgroundColor: tones[tone].background }]}
    >
      <Column>
        <Caption>{t('dayClose.expected')}</Caption>
        <Amount cents={expectedCents} />
      </Column>
      {label ? (
        <Row gap="xs">
          <Icon size={sizes.icon} color={tones[tone].foreground} />
          <Text variant="title" color={tone}>
            {label}
          </Text>
        </Row>
      ) : (
        <Caption>{t('dayClose.typeCount')}</Caption>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
