import { addDays } from '@dawnstall/domain/dates';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SecondaryBar } from '../../components/layout/HeaderBars';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { PeriodPicker } from '../../components/periods/PeriodPicker';
import { Text } from '../../components/Text';
import { useToday } from '../../store/session';
import { spacing } from '../../theme';

const DEFAULT_DAY_COUNT = 30;

/** The period is a pair of route params, so that each screen passes it to the next. */
export function useReportPeriod() {
  const today = useToday();
  const { startDate = addDays(today, 1 - DEFAULT_DAY_COUNT), endDate = today } =
    useRoute().params ?? {};
  return { startDate, endDate };
}

/** A screen whose slate tier changes the period. */
export function ReportLayout({ title, subtitle, action, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={title}>{action}</StackHeader>
      <SecondaryBar style={styles.periodBar}>
        <Text color="textInverse" weight="medium" numberOfLines={1}>
          {subtitle ?? t('periods.title')}
        </Text>
        <PeriodPicker
          period={useReportPeriod()}
          onChange={navigation.setParams}
        />
      </SecondaryBar>
      <SyncBanner />
      {children}
    </Screen>
  );
}

export function EmptyReport({ report }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={report === 'losses' ? 'crate' : 'receipt'}
      title={t(`reports.empty.${report}`)}
      message={t('reports.emptyMessage')}
      isCompact
    />
  );
}

const styles = StyleSheet.create({
  periodBar: { paddingRight: spacing.sm },
});
