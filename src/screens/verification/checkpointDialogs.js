import { hasCapability } from '@dawnstall/domain/permissions';
import { t } from 'i18next';
import { acknowledgeChain } from '../../api/chain';
import {
  confirmAction,
  showError,
  showMessage,
} from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { Text } from '../../components/Text';
import { selectBusiness, useSessionStore } from '../../store/session';

export async function confirmAndAcknowledgeChain() {
  const isConfirmed = await confirmAction({
    title: t('verification.checkpoint.acknowledgeTitle'),
    message: t('verification.checkpoint.acknowledgeMessage'),
    confirmLabel: t('verification.checkpoint.accept'),
  });
  if (isConfirmed) {
    await acknowledgeChain().then(
      () => showToast(t('verification.checkpoint.acknowledged')),
      showError,
    );
  }
}

export async function showCheckpointWarning({ failure }) {
  const { permission } = selectBusiness(useSessionStore.getState());
  const dialog = {
    tone: 'error',
    title: t(`verification.checkpoint.titles.${failure}`),
    message: t(`verification.checkpoint.messages.${failure}`),
  };
  if (!hasCapability(permission, 'manageBusiness')) {
    await showMessage({
      ...dialog,
      content: <Text>{t('verification.checkpoint.tellOwner')}</Text>,
    });
    return;
  }
  const shouldAcknowledge = await confirmAction({
    ...dialog,
    confirmLabel: t('verification.checkpoint.acknowledge'),
    cancelLabel: t('verification.checkpoint.later'),
  });
  if (shouldAcknowledge) {
    await confirmAndAcknowledgeChain();
  }
}
