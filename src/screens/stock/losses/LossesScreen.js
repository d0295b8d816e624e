import { addDays } from '@dawnstall/domain/dates';
import { LOSS_REASONS } from '@dawnstall/domain/losses';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLossesQuery } from '../../../api/losses';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { KeyFigure } from '../../../components/KeyFigure';
import { FloatingButton, Screen } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { CardList, ListToolbar } from '../../../components/lists/CardList';
import { createDaySections } from '../../../components/lists/createDaySections';
import { LossRow } from '../../../components/losses/LossRow';
import { Notice } from '../../../components/Notice';
import { PeriodPicker } from '../../../components/periods/PeriodPicker';
import { QueryView } from '../../../components/QueryView';
import { useCanWrite, useCapability, useToday } from '../../../store/session';
import { FilterChips } from '../FilterChips';

const DEFAULT_DAY_COUNT = 30;

function LossList({ query }) {
  const { t } = useTranslation();
  const today = useToday();
  const { losses, valueCents, valueCentsByDate } = query.data;
  const hasTotals =
    useCapability('viewFinance') && losses.length > 0 && !query.isPartial;
  return (
    <CardList
      header={
        query.isPartial ? (
          <Notice tone="neutral" message={t('sync.partialList')} />
        ) : (
          hasTotals && (
            <Card>
              <KeyFigure label={t('losses.value')} cents={valueCents} />
            </Card>
          )
        )
      }
      sections={createDaySections(losses, today).map(section => ({
        ...section,
        accessory: hasTotals && (
          <Amount cents={valueCentsByDate[section.date] ?? 0} variant="label" />
        ),
      }))}
      renderItem={loss => <LossRow loss={loss} />}
      emptyState={
        <EmptyState
          illustration="crate"
          title={t('losses.emptyTitle')}
          message={t('losses.emptyMessage')}
        />
      }
      pagedQuery={query}
      hasFloatingButton
    />
  );
}

export function LossesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const {
    reason,
    endDate = today,
    startDate = addDays(endDate, 1 - DEFAULT_DAY_COUNT),
  } = route.params ?? {};
  const filter = useMemo(
    () => ({ startDate, endDate, reason }),
    [startDate, endDate, reason],
  );
  const canWrite = useCanWrite();
  const query = useLossesQuery(filter);
  return (
    <Screen>
      <StackHeader title={t('losses.title')}>
        <PeriodPicker
          period={{ startDate, endDate }}
          onChange={period => navigation.setParams(period)}
        />
      </StackHeader>
      <SyncBanner />
      <ListToolbar>
        <FilterChips
          options={LOSS_REASONS.map(value => ({
            value,
            label: t(`losses.reasons.${value}`),
          }))}
          value={reason}
          onChange={value => navigation.setParams({ reason: value })}
        />
      </ListToolbar>
      <QueryView query={query}>
        {() => <LossList key={JSON.stringify(filter)} query={query} />}
      </QueryView>
      {canWrite && (
        <FloatingButton
          label={t('losses.record')}
          icon={Plus}
          onPress={() => navigation.navigate('LossForm')}
        />
      )}
    </Screen>
  );
}
