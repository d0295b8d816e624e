import { partition } from 'es-toolkit';
import { t } from 'i18next';

/** Splits `records` into the `CardList` sections of active and archived ones. */
export function createArchiveSections(records) {
  const [archivedRecords, activeRecords] = partition(
    records,
    record => record.archived,
  );
  return [
    { items: activeRecords },
    { title: t('common.archived'), items: archivedRecords },
  ];
}
