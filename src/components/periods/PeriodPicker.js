import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../store/session';
import { colors, sizes, spacing } from '../../theme';
import { openOverlay } from '../overlays/overlayStore';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatPeriod } from './periods';
import { PeriodSheet } from './PeriodSheet';

/** Shows `period` (`{ startDate, endDate }`) and lets the user change it. */
export function PeriodPicker({ period, onChange }) {
  const { t } = useTranslation();
  const label = formatPeriod(period, useToday());

  async function changePeriod() {
    const selectedPeriod = await openOverlay(PeriodSheet, { period });
    if (selectedPeriod) {
      onChange(selectedPeriod);
    }
  }

  return (
    <Touchable
      aria-label={`${t('periods.title')}: ${label}`}
      onPress={changePeriod}
    >
      <Row gap="xs" style={styles.picker}>
        <Text color="textInverse" align="right">
          {label}
        </Text>
        <ChevronDown size={sizes.icon} color={colors.textInverse} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.target,
    maxWidth: sizes.chipWidth,
    paddingHorizontal: spacing.sm,
  },
});
