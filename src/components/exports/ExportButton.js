import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../Button';
import { useShareDownload } from './useShareDownload';

/** A header action that shares the spreadsheet at `request`, which comes from `api/exports`. */
export function ExportButton({ request }) {
  const { t } = useTranslation();
  const download = useShareDownload();
  return (
    <IconButton
      label={t('exports.exportToExcel')}
      icon={FileSpreadsheet}
      isBusy={download.isRunning}
      onPress={() => download.run(request)}
    />
  );
}

/** The same action as a pill, for a footer that offers several formats. */
export function ExcelButton({ request, style }) {
  const { t } = useTranslation();
  const download = useShareDownload();
  return (
    <Button
      label={t('exports.formats.excel')}
      aria-label={t('exports.exportToExcel')}
      variant="secondary"
      isBusy={download.isRunning}
      onPress={() => download.run(request)}
      style={style}
    />
  );
}
