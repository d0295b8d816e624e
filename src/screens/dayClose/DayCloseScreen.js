import { addDays } from '@dawnstall/domain/dates';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayClosePreviewQuery, useTakingsQuery } from '../../api/dayCloses';
import { Badge } from '../../components/Badge';
import { Button, IconButton, TextButton } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { KeyFigure } from '../../components/KeyFigure';
import { SecondaryBar } from '../../components/layout/HeaderBars';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { Notice } from '../../components/Notice';
import { openOverlay } from '../../components/overlays/overlayStore';
import { QueryView } from '../../components/QueryView';
import { CardHeading } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../store/connection';
import {
  useBusiness,
  useCanWrite,
  useCapability,
  useToday,
} from '../../store/session';
import { spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/formatDates';
import { CashCountSheet } from './CashCountSheet';
import { DayCloseRow } from './DayCloseRow';
import { FigureRows } from './FigureRows';
import { listCashFigures } from './figures';
import { formatTakingsSummary } from './formatSummary';
import { ShareFooter } from './ShareFooter';
import { TakingsCards } from './TakingsCards';

function DrawerView({ preview, takingsQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const canClose = useCanWrite('viewFinance');
  const { expectedCents, pendingCount, lastClose } = preview;
  const isClosed = lastClose?.businessDate === useToday();

  async function countCash() {
    const dayClose = await openOverlay(CashCountSheet, {
      initialPreview: preview,
    });
    if (dayClose) {
      navigation.navigate('DayCloseDetail', { dayCloseId: dayClose.id });
    }
  }

  return (
    <>
      <ScreenContent canRefresh>
        <Card>
          <KeyFigure
            label={t('dayClose.expectedInDrawer')}
            badge={
              isClosed && <Badge label={t('dayClose.closed')} tone="success" />
            }
            cents={expectedCents}
          />
          <Divider />
          <FigureRows figures={listCashFigures(preview)} />
          {pendingCount > 0 && (
            <Notice
              tone="neutral"
              message={t('dayClose.unsynced', { count: pendingCount })}
            />
          )}
        </Card>
        {lastClose && (
          <Card isPadded={false}>
            <CardHeading title={t('dayClose.lastClose')} />
            <DayCloseRow dayClose={lastClose} />
          </Card>
        )}
        <QueryView query={takingsQuery} isInline>
          {rows => <TakingsCards rows={rows} />}
        </QueryView>
      </ScreenContent>
      {canClose && (
        <Footer>
          <Button
            label={
              isOnline
                ? t(isClosed ? 'dayClose.countAgain' : 'dayClose.countCash')
                : t('dayClose.needsConnection')
            }
            icon={Banknote}
            variant={isClosed ? 'secondary' : 'primary'}
            isDisabled={!isOnline}
            onPress={countCash}
          />
        </Footer>
      )}
    </>
  );
}

function ClosingView({ takingsQuery }) {
  return (
    <QueryView query={useDayClosePreviewQuery()}>
      {preview => <DrawerView preview={preview} takingsQuery={takingsQuery} />}
    </QueryView>
  );
}

function TakingsView({ takingsQuery, businessDate }) {
  const business = useBusiness();
  return (
    <QueryView query={takingsQuery}>
      {rows => (
        <>
          <ScreenContent canRefresh>
            <TakingsCards rows={rows} />
          </ScreenContent>
          {rows.length > 0 && (
            <ShareFooter
              message={formatTakingsSummary(rows, businessDate, business)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

/** Today's drawer and takings. An earlier date, and a clerk on any date, get only the takings. */
export function DayCloseScreen({ navigation }) {
  const { t } = useTranslation();
  const canViewFinance = useCapability('viewFinance');
  const today = useToday();
  const [ageDays, setAgeDays] = useState(0);
  const businessDate = addDays(today, -ageDays);
  const takingsQuery = useTakingsQuery(businessDate);
  return (
    <Screen>
      <StackHeader title={t('dayClose.title')}>
        {canViewFinance && (
          <View style={styles.headerAction}>
            <TextButton
              label={t('dayClose.history')}
              color="textInverse"
              onPress={() => navigation.navigate('DayCloseHistory')}
            />
          </View>
        )}
      </StackHeader>
      <SecondaryBar style={styles.dateBar}>
        <IconButton
          label={t('dayClose.previousDay')}
          icon={ChevronLeft}
          onPress={() => setAgeDays(ageDays + 1)}
        />
        <Text variant="name" color="textInverse">
          {formatRelativeDate(businessDate, today)}
        </Text>
        <IconButton
          label={t('dayClose.nextDay')}
          icon={ChevronRight}
          isDisabled={ageDays === 0}
          onPress={() => setAgeDays(ageDays - 1)}
        />
      </SecondaryBar>
      <SyncBanner />
      {canViewFinance && ageDays === 0 ? (
        <ClosingView takingsQuery={takingsQuery} />
      ) : (
        <TakingsView takingsQuery={takingsQuery} businessDate={businessDate} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAction: { paddingRight: spacing.sm },
  dateBar: { paddingHorizontal: spacing.sm },
});
