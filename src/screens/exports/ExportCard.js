import { isExportActive } from '@dawnstall/domain/exports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { createExportFileRequest, deleteExport } from '../../api/exports';
import { IconAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { useShareDownload } from '../../components/exports/useShareDownload';
import { SplitRow } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { formatPeriod } from '../../components/periods/periods';
import { ProgressPanel } from '../../components/ProgressPanel';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useBusiness, useToday } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { joinCaption } from '../../utils/formatNames';

const STATUS_TONES = {
  queued: 'neutral',
  running: 'info',
  completed: 'success',
  failed: 'error',
};

function formatFileSize(sizeBytes) {
  return sizeBytes < 1e6
    ? `${Math.ceil(sizeBytes / 1e3)} KB`
    : `${(sizeBytes / 1e6).toFixed(1)} MB`;
}

function PercentPanel({ label, fraction }) {
  return (
    <ProgressPanel
      label={label}
      valueLabel={`${Math.floor(fraction * 100)}%`}
      fraction={fraction}
      tone="info"
    />
  );
}

function ActiveExport({
  record: { id, status, writtenRowCount, totalRowCount },
}) {
  const { t } = useTranslation();
  const cancellation = useAsyncAction(() => deleteExport(id), {
    onError: showError,
  });
  return (
    <>
      <PercentPanel
        label={
          totalRowCount
            ? t('exports.progress.rows', {
                written: writtenRowCount.toLocaleString('en-US'),
                total: totalRowCount.toLocaleString('en-US'),
              })
            : t(`exports.progress.${status}`)
        }
        fraction={totalRowCount ? writtenRowCount / totalRowCount : 0}
      />
      <Caption>{t('exports.canLeave')}</Caption>
      <Button
        label={t('exports.cancel')}
        variant="secondary"
        isBusy={cancellation.isRunning}
        onPress={cancellation.run}
      />
    </>
  );
}

function CompletedExport({ record: { id, sizeBytes, expiresAt }, isNewest }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const download = useShareDownload();
  const deletion = useAsyncAction(
    async () => {
      const isConfirmed = await confirmAction({
        title: t('exports.deleteTitle'),
        message: t('exports.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteExport(id);
      }
    },
    { onError: showError },
  );
  if (download.isRunning) {
    return (
      <>
        <PercentPanel
          label={t('exports.downloading', { size: formatFileSize(sizeBytes) })}
          fraction={download.fraction}
        />
        <Button
          label={t('exports.cancelDownload')}
          variant="secondary"
          onPress={download.cancel}
        />
      </>
    );
  }
  return (
    <>
      <Caption>
        {joinCaption(
          formatFileSize(sizeBytes),
          t('exports.keptUntil', { time: formatInstant(expiresAt, business) }),
        )}
      </Caption>
      <Row>
        <Column isFlexible>
          <Button
            label={t('exports.share')}
            icon={Share2}
            variant={isNewest ? 'primary' : 'secondary'}
            onPress={() => download.run(createExportFileRequest(id))}
          />
        </Column>
        <IconButton
          label={t('exports.delete')}
          icon={Trash}
          color="textSecondary"
          onPress={deletion.run}
        />
      </Row>
    </>
  );
}

export function ExportCard({ record, isNewest }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const today = useToday();
  const { status, startDate, createdAt, failureReason } = record;
  const tone = STATUS_TONES[status];
  return (
    <Card>
      <Row gap="md">
        <IconAvatar icon={FileSpreadsheet} tone={tone} />
        <Column isFlexible>
          <SplitRow
            trailing={
              <Badge label={t(`exports.statuses.${status}`)} tone={tone} />
            }
          >
            <Text variant="name">
              {startDate
                ? formatPeriod(record, today)
                : t('exports.allRecords')}
            </Text>
            <Caption>{formatInstant(createdAt, business)}</Caption>
          </SplitRow>
        </Column>
      </Row>
      {isExportActive(record) && <ActiveExport record={record} />}
      {status === 'completed' && (
        <CompletedExport record={record} isNewest={isNewest} />
      )}
      {status === 'failed' && (
        <Notice tone="error" message={t(`exports.failures.${failureReason}`)} />
      )}
    </Card>
  );
}
