import { t } from 'i18next';
import { useEffect } from 'react';
import { showError, showMessage } from '../components/overlays/Dialog';
import { Text } from '../components/Text';
import { isUnsynced, useOfflineQueueStore } from '../store/offlineQueue';
import { dismissAccessChange, useSessionStore } from '../store/session';

function describeAccessChange({ businessId, name, permission }) {
  if (permission) {
    return {
      tone: 'info',
      title: t('staff.changedTitle'),
      message: t(`staff.changedMessages.${permission}`, { name }),
    };
  }
  const count = useOfflineQueueStore
    .getState()
    .items.filter(
      item => item.businessId === businessId && isUnsynced(item),
    ).length;
  return {
    title: t('staff.accessEndedTitle'),
    message: t('staff.accessEndedMessage', { name }),
    content: count > 0 && <Text>{t('staff.unsyncedKept', { count })}</Text>,
  };
}

/** Tells the user of each removal or permission change, one at a time. */
export function useAccessChangeDialog() {
  const accessChange = useSessionStore(state => state.accessChanges[0]);
  useEffect(() => {
    if (accessChange) {
      showMessage(describeAccessChange(accessChange))
        .then(() => dismissAccessChange(accessChange))
        .catch(showError);
    }
  }, [accessChange]);
}
