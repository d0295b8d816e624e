import { isExportActive } from '@dawnstall/domain/exports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { createExport, useExportsQuery } from '../../api/exports';
import { Button } from '../../components/Button';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { useAsyncAction } from '../../components/useAsyncAction';
import { isUnsynced, useQueueItems } from '../../store/offlineQueue';
import { ContentsCard } from './ContentsCard';
import { ExportCard } from './ExportCard';
import { PeriodChips } from './PeriodChips';

function UnsyncedNotice() {
  const { t } = useTranslation();
  const count = useQueueItems(
    item => isUnsynced(item) && item.syncStatus !== 'draft',
  ).length;
  return (
    count > 0 && (
      <Notice tone="warning" message={t('exports.unsynced', { count })} />
    )
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  const query = useExportsQuery();
  const [period, setPeriod] = useState(null);
  const action = useAsyncAction(
    async () => {
      await createExport({ id: createUuid(), ...period });
      showToast(t('exports.started'));
    },
    {
      onError(error) {
        // The request may have been stored, or another member's export may be running.
        query.refetch();
        showError(error, t('exports.startFailed'));
      },
    },
  );
  return (
    <Screen>
      <StackHeader title={t('exports.title')} />
      <SyncBanner />
      <QueryView query={query}>
        {records => (
          <>
            <ScreenContent canRefresh>
              <UnsyncedNotice />
              {records.map((record, index) => (
                <ExportCard
                  key={record.id}
                  record={record}
                  isNewest={index === 0}
                />
              ))}
              <ContentsCard />
            </ScreenContent>
            {!records.some(isExportActive) && (
              <Footer>
                <Column gap="md">
                  <PeriodChips period={period} onChange={setPeriod} />
                  <Button
                    label={t(
                      records.length > 0
                        ? 'exports.startAgain'
                        : 'exports.exportToExcel',
                    )}
                    icon={FileSpreadsheet}
                    variant={
                      records[0]?.status === 'completed'
                        ? 'secondary'
                        : 'primary'
                    }
                    isBusy={action.isRunning}
                    onPress={action.run}
                  />
                </Column>
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
