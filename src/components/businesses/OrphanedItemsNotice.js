// An orphaned item is an unsynced one whose business the user no longer belongs to.
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import {
  isUnsynced,
  removeQueueItem,
  useOfflineQueueStore,
} from '../../store/offlineQueue';
import { useSessionStore } from '../../store/session';
import { Button } from '../Button';
import { CardBody, RowCard } from '../Card';
import {
  formatQueuedRecord,
  formatQueueItem,
  formatQueueTime,
} from '../formatQueueItem';
import { ButtonRow } from '../layout/Screen';
import { Notice } from '../Notice';
import { confirmAction, showError } from '../overlays/Dialog';
import { openOverlay } from '../overlays/overlayStore';
import { Sheet } from '../overlays/Sheet';
import { Caption, Text } from '../Text';
import { useAsyncAction } from '../useAsyncAction';

/** Replaces the business's time zone, which is no longer known. */
function getDeviceTimeZone() {
  return { utcOffsetMinutes: -new Date().getTimezoneOffset() };
}

function describeQueueItem(item) {
  return formatQueueItem(
    { ...item, error: { code: 'not_a_member' } },
    getDeviceTimeZone(),
  );
}

function OrphanedItemsSheet({ items, onClose }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const title = t('staff.orphaned.title');

  function shareItems() {
    const message = items.map(describeQueueItem).join('\n\n');
    sharing.shareText({ title, message }).catch(showError);
  }

  async function confirmAndDiscard() {
    const isConfirmed = await confirmAction({
      title: t('staff.orphaned.discardTitle'),
      message: t('staff.orphaned.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await Promise.all(items.map(item => removeQueueItem(item)));
      onClose();
    }
  }

  const discard = useAsyncAction(confirmAndDiscard, { onError: showError });
  return (
    <Sheet
      title={title}
      caption={t('staff.orphaned.message')}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <Button
            label={t('common.discard')}
            variant="secondary"
            onPress={discard.run}
          />
          <Button label={t('staff.orphaned.share')} onPress={shareItems} />
        </ButtonRow>
      }
    >
      <RowCard>
        {items.map(item => (
          <CardBody key={item.id}>
            <Text>{formatQueuedRecord(item)}</Text>
            <Caption>{formatQueueTime(item, getDeviceTimeZone())}</Caption>
          </CardBody>
        ))}
      </RowCard>
    </Sheet>
  );
}

export function OrphanedItemsNotice() {
  const { t } = useTranslation();
  const businesses = useSessionStore(state => state.businesses);
  const items = useOfflineQueueStore(state => state.items).filter(
    item =>
      isUnsynced(item) && !businesses.some(({ id }) => id === item.businessId),
  );
  return (
    items.length > 0 && (
      <Notice
        tone="warning"
        message={t('staff.orphaned.notice', { count: items.length })}
        action={{
          label: t('common.view'),
          onPress: () => openOverlay(OrphanedItemsSheet, { items }),
        }}
      />
    )
  );
}
