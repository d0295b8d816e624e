import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDayCloseQuery } from '../../api/dayCloses';
import { Card, CardBody, Divider } from '../../components/Card';
import { FigureStrip } from '../../components/FigureStrip';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { DetailRow } from '../../components/lists/ListRow';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { CardHeading } from '../../components/Tabs';
import { Caption, FittedText, Text } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { radii, sizes, spacing, tones } from '../../theme';
import { formatDate, formatInstant } from '../../utils/formatDates';
import { formatMemberName, joinCaption } from '../../utils/formatNames';
import { FigureRows } from './FigureRows';
import {
  describeDifference,
  listCashFigures,
  listCountFigures,
} from './figures';
import { formatDayCloseSummary } from './formatSummary';
import { LateEntriesCard } from './LateEntriesCard';
import { ShareFooter } from './ShareFooter';
import { TakingsCards } from './TakingsCards';

function ResultCard({ dayClose }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { expectedCents, countedCents, lateCents, lateEntryCount, note } =
    dayClose;
  const {
    label,
    tone,
    icon: Icon,
  } = describeDifference(dayClose.differenceCents);
  return (
    <Card isPadded={false}>
      <Column
        gap="xs"
        style={[styles.result, { backgroundColor: tones[tone].background }]}
      >
        <Icon size={sizes.avatar} color={tones[tone].foreground} />
        <FittedText role="heading" variant="total" color={tone} align="center">
          {label}
        </FittedText>
        <Caption align="center">
          {joinCaption(
            formatInstant(dayClose.occurredAt, business, 'monthDayTime'),
            formatMemberName(dayClose.member),
          )}
        </Caption>
        {Boolean(note) && <Text align="center">{note}</Text>}
      </Column>
      <CardBody>
        <FigureStrip figures={listCountFigures(dayClose)} />
        {lateEntryCount > 0 && (
          <>
            <Divider />
            <DetailRow
              label={t('dayClose.differenceAtCount')}
              value={describeDifference(countedCents - expectedCents).label}
            />
            <FigureRows
              figures={[
                {
                  label: t('dayClose.lateCount', { count: lateEntryCount }),
                  cents: lateCents,
                  hasPlusSign: true,
                },
              ]}
            />
          </>
        )}
      </CardBody>
    </Card>
  );
}

export function DayCloseDetailScreen({ route }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const query = useDayCloseQuery(route.params.dayCloseId);
  return (
    <Screen>
      <StackHeader
        title={joinCaption(
          t('dayClose.title'),
          query.data && formatDate(query.data.businessDate),
        )}
      />
      <SyncBanner />
      <QueryView query={query}>
        {dayClose => (
          <>
            <ScreenContent canRefresh>
              <ResultCard dayClose={dayClose} />
              {dayClose.lateEntryCount > 0 && (
                <LateEntriesCard dayClose={dayClose} />
              )}
              <Card isPadded={false}>
                <CardHeading title={t('dayClose.drawer')} />
                <CardBody>
                  <FigureRows figures={listCashFigures(dayClose)} />
                </CardBody>
              </Card>
              <TakingsCards
                rows={dayClose.takings}
                takenAfterCountCents={dayClose.takenAfterCountCents}
              />
            </ScreenContent>
            <ShareFooter message={formatDayCloseSummary(dayClose, business)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: {
    alignItems: 'center',
    padding: spacing.xl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
