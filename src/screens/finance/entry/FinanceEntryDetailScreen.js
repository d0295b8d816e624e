import { useTranslation } from 'react-i18next';
import {
  useFinanceEntryQuery,
  voidFinanceEntry,
} from '../../../api/financeEntries';
import { IconAvatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card, Divider } from '../../../components/Card';
import {
  formatEntryTitle,
  getEntryAvatar,
} from '../../../components/finance/categories';
import { listEntryImages } from '../../../components/finance/FinanceEntryRow';
import { ImageGallery } from '../../../components/images/ImageGallery';
import { KeyFigure } from '../../../components/KeyFigure';
import { Screen, ScreenContent } from '../../../components/layout/Screen';
import { StackHeader } from '../../../components/layout/StackHeader';
import { SyncBanner } from '../../../components/layout/SyncBanner';
import { DetailRow, SectionHeading } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { QueueItemActions } from '../../../components/QueueItemActions';
import { Column, Row } from '../../../components/Stack';
import { SyncBadge } from '../../../components/SyncBadge';
import { Text } from '../../../components/Text';
import { VoidFooter } from '../../../components/VoidFooter';
import { useBusiness } from '../../../store/session';
import { formatDate, formatInstant } from '../../../utils/formatDates';
import { formatAccountName } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';

function EntryCard({ entry }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { kind, voidedAt } = entry;
  const formatAccountLabel = transferKey =>
    t(kind === 'transfer' ? transferKey : `finance.accountRoles.${kind}`);
  const details = [
    [
      formatAccountLabel('finance.fromAccount'),
      formatAccountName(entry.fromAccountName),
    ],
    [
      formatAccountLabel('finance.toAccount'),
      formatAccountName(entry.toAccountName),
    ],
    [t('common.date'), formatDate(entry.date)],
    [t('finance.stage'), entry.stage && t(`losses.stages.${entry.stage}`)],
    [t('finance.note'), entry.note],
    [t('finance.recordedAt'), formatInstant(entry.createdAt, business)],
  ].filter(([, value]) => value);
  return (
    <Card>
      <Row gap="md">
        <IconAvatar {...getEntryAvatar(entry)} />
        <Column isFlexible>
          <Text variant="title">{formatEntryTitle(entry)}</Text>
        </Column>
      </Row>
      <KeyFigure
        label={t('finance.amount')}
        badge={
          <SyncBadge queueItem={entry.queueItem}>
            {voidedAt ? <Badge label={t('finance.voided')} /> : null}
          </SyncBadge>
        }
        cents={entry.amountCents}
        color={voidedAt ? 'textSecondary' : 'primary'}
      />
      {voidedAt ? (
        <Notice
          tone="neutral"
          message={t('finance.voidedAt', {
            time: formatInstant(voidedAt, business),
          })}
        />
      ) : (
        entry.overdrawsCash && (
          <Notice tone="warning" message={t('finance.overdrewCash')} />
        )
      )}
      <Divider />
      {details.map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}

export function FinanceEntryDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useFinanceEntryQuery(route.params.entryId);
  return (
    <Screen>
      <StackHeader
        title={
          query.data
            ? t(`finance.kinds.${query.data.kind}`)
            : t('finance.entry')
        }
      />
      <SyncBanner />
      <QueryView query={query}>
        {entry => (
          <>
            <ScreenContent canRefresh>
              {entry.queueItem?.error && (
                <QueueItemActions
                  queueItem={entry.queueItem}
                  onDiscard={navigation.goBack}
                />
              )}
              <EntryCard entry={entry} />
              {listEntryImages(entry).length > 0 && (
                <>
                  <SectionHeading title={t('finance.photos')} />
                  <ImageGallery images={listEntryImages(entry)} />
                </>
              )}
            </ScreenContent>
            {!entry.queueItem && !entry.voidedAt && (
              <VoidFooter
                label={t('finance.void')}
                title={t('finance.voidTitle')}
                message={t(`finance.voidMessages.${entry.kind}`, {
                  amount: formatAmount(entry.amountCents),
                })}
                successMessage={t('finance.entryVoided')}
                voidRecord={() => voidFinanceEntry(entry.id)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
