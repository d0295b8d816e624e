import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, typography } from '../../theme';

function getTone(isRise, prefersLower) {
  if (prefersLower === null) {
    return 'neutral';
  }
  return isRise === prefersLower ? 'error' : 'success';
}

/** How far `value` rose or fell from `previousValue`. Nothing when they are equal or one is null. */
export function Change({ value, previousValue, measure, isBadge }) {
  const { t } = useTranslation();
  if (value === null || previousValue === null || value === previousValue) {
    return null;
  }
  const isRise = value > previousValue;
  const Icon = isRise ? TrendingUp : TrendingDown;
  const tone = getTone(isRise, measure.prefersLower);
  const change = measure.formatChange(
    Math.abs(value - previousValue),
    previousValue,
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={t(isRise ? 'reports.rose' : 'reports.fell', { change })}
      gap="xs"
    >
      {isBadge ? (
        <Badge label={change} icon={Icon} tone={tone} />
      ) : (
        <>
          <Icon size={typography.label.fontSize} color={colors[tone]} />
          <Text variant="chip" color={tone}>
            {change}
          </Text>
        </>
      )}
    </Row>
  );
}
