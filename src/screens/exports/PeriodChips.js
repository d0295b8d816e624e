import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chips';
import { openOverlay } from '../../components/overlays/overlayStore';
import {
  createCalendarPeriod,
  formatPeriod,
} from '../../components/periods/periods';
import { PeriodSheet } from '../../components/periods/PeriodSheet';
import { Row } from '../../components/Stack';
import { useToday } from '../../store/session';

/** Chooses between every record, which is a null `period`, and one period. */
export function PeriodChips({ period, onChange }) {
  const { t } = useTranslation();
  const today = useToday();

  async function choosePeriod() {
    const initialPeriod = period ?? createCalendarPeriod(today, 'month');
    onChange(
      (await openOverlay(PeriodSheet, { period: initialPeriod })) ?? period,
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('periods.title')} canWrap>
      <Chip
        role="radio"
        aria-checked={!period}
        label={t('exports.allRecords')}
        isSelected={!period}
        onPress={() => onChange(null)}
        style={styles.chip}
      />
      <Chip
        role="radio"
        aria-checked={Boolean(period)}
        label={period ? formatPeriod(period, today) : t('exports.choosePeriod')}
        icon={ChevronDown}
        isSelected={Boolean(period)}
        onPress={choosePeriod}
        style={styles.chip}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1 },
});
