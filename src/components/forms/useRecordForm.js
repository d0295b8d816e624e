import { RuleError } from '@dawnstall/domain/errors';
import { useNavigation, useRoute } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { findQueueItem } from '../../store/offlineQueue';
import { submitRecord } from '../../sync/submitRecord';
import { showToast } from '../overlays/Toast';
import { useRecordId } from './useForm';

/**
 * Adds a record of `type` through the offline queue, or edits the one among `records` that the
 * route's `recordId` names. Returns its `id`, the `record` as first shown, and `saveRecord`.
 */
export function useRecordForm({ type, records, updateRecord }) {
  const navigation = useNavigation();
  const id = useRecordId(useRoute().params?.recordId);
  const [record] = useState(() =>
    records?.find(candidate => candidate.id === id),
  );

  async function writeRecord(values) {
    const syncStatus = findQueueItem(id)?.syncStatus;
    // The server may already have such a record, so its content must not change.
    if (syncStatus === 'pending' || syncStatus === 'stalled') {
      throw new RuleError('record_pending', `${type} (${id}) has not synced`);
    }
    if (!record || syncStatus === 'rejected') {
      return submitRecord({ type, body: { id, ...values } });
    }
    await updateRecord(id, values);
    return { isSynced: true };
  }

  async function saveRecord(values) {
    const { isSynced } = await writeRecord(values);
    showToast(
      isSynced
        ? t('common.savedRecord', { name: values.name })
        : t('sync.savedOnPhone'),
    );
    navigation.goBack();
  }

  return { id, record, saveRecord };
}
