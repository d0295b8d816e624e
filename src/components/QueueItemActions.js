import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { removeQueueItem } from '../store/offlineQueue';
import { resendQueueItem } from '../sync/submitRecord';
import { TextButton } from './Button';
import { ErrorNotice } from './Notice';
import { confirmAction, showError } from './overlays/Dialog';
import { Column, Row } from './Stack';
import { useAsyncAction } from './useAsyncAction';

/** The screen that edits each type of queued record, given its `recordId`. */
const FORM_SCREENS = {
  sale: 'NewSale',
  loss: 'LossForm',
  financeEntry: 'FinanceEntryForm',
  product: 'ProductForm',
  counterparty: 'CounterpartyForm',
};

/** Shows why the server refused `queueItem`, with the ways to resolve it. */
export function QueueItemActions({ queueItem, onDiscard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function confirmAndDiscard() {
    const isConfirmed = await confirmAction({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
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
  return (
    <Column gap="xs">
      <ErrorNotice error={queueItem.error} />
      <Row isSpread canWrap>
        <TextButton
          label={t('sync.fix')}
          icon={Pencil}
          onPress={() =>
            navigation.navigate(FORM_SCREENS[queueItem.type], {
              recordId: queueItem.id,
            })
          }
        />
        <TextButton
          label={t('sync.resend')}
          icon={RefreshCw}
          onPress={resend.run}
        />
        <TextButton
          label={t('common.discard')}
          icon={Trash}
          color="error"
          onPress={discard.run}
        />
      </Row>
    </Column>
  );
}
