import { PLAN_ERROR_CODES } from '@dawnstall/domain/plans';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { isUnsynced, removeQueueItem } from '../store/offlineQueue';
import { useBusiness } from '../store/session';
import { resendQueueItem } from '../sync/submitRecord';
import { sizes } from '../theme';
import { TextButton } from './Button';
import { useScaledWidth } from './fontScale';
import { formatQueueError, formatQueueItem } from './formatQueueItem';
import { Notice } from './Notice';
import { confirmAction, showError } from './overlays/Dialog';
import { Column, Row } from './Stack';
import { useAsyncAction } from './useAsyncAction';

/** The screen that edits each type of queued record, given its `recordId`. */
const FORM_SCREENS = {
  sale: 'NewSale',
  loss: 'LossForm',
  financeEntry: 'FinanceEntryForm',
  product: 'ProductForm',
  priceList: 'PriceList',
  counterparty: 'CounterpartyForm',
};

const DISCARD_MESSAGE_KEYS = {
  stalled: 'sync.discardStalledMessage',
  conflict: 'sync.discardConflictMessage',
};

/** Shows why `queueItem` did not sync, with the ways to resolve it. */
export function QueueItemActions({ queueItem, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const business = useBusiness();
  // The server may have a stalled record, so it cannot be edited.
  const isStalled = queueItem.syncStatus === 'stalled';

  async function confirmAndDiscard() {
    const isConfirmed = await confirmAction({
      title: t('sync.discardTitle'),
      message: t(
        DISCARD_MESSAGE_KEYS[queueItem.syncStatus] ?? 'sync.discardMessage',
      ),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeQueueItem(queueItem);
      onDiscard?.();
    }
  }

  const discard = useAsyncAction(confirmAndDiscard, { onError: showError });
  const resend = useAsyncAction(() => resendQueueItem(queueItem), {
    onError: showError,
  });
  const share = useAsyncAction(
    () =>
      sharing.shareText({
        title: t('sync.shareTitle'),
        message: formatQueueItem(queueItem, business),
      }),
    { onError: showError },
  );
  const planAction = PLAN_ERROR_CODES.includes(queueItem.error?.code) && {
    label: t('plan.view'),
    onPress: () => navigation.navigate('Plan', { refusal: queueItem.error }),
  };
  const hasIcons = useScaledWidth() > sizes.narrowWindow;
  const isDraft = queueItem.syncStatus === 'draft';
  return (
    <Column gap="xs">
      <Notice
        tone={isDraft || isStalled ? 'warning' : 'error'}
        message={formatQueueError(queueItem)}
        action={planAction}
      />
      <Row isSpread canWrap>
        {isUnsynced(queueItem) && !isStalled && (
          <TextButton
            label={isDraft ? t('sync.edit') : t('sync.fix')}
            icon={hasIcons && Pencil}
            onPress={() =>
              navigation.navigate(FORM_SCREENS[queueItem.type], {
                recordId: queueItem.id,
              })
            }
          />
        )}
        {isUnsynced(queueItem) && (
          <TextButton
            label={isDraft ? t('common.retry') : t('sync.resend')}
            icon={hasIcons && RefreshCw}
            onPress={resend.run}
          />
        )}
        <TextButton
          label={t('common.discard')}
          icon={hasIcons && Trash}
          color="error"
          onPress={discard.run}
        />
        {!isDraft && (
          <TextButton
            label={
              business.permission === 'owner'
                ? t('sync.share')
                : t('sync.shareWithOwner')
            }
            icon={hasIcons && Share2}
            onPress={share.run}
          />
        )}
      </Row>
    </Column>
  );
}
