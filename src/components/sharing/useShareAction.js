import { t } from 'i18next';
import { showMessage } from '../../components/overlays/Dialog';
import { useAsyncAction } from '../../components/useAsyncAction';

function showShareFailure({ code }) {
  showMessage({
    tone: 'error',
    title: t('statements.shareFailedTitle'),
    message:
      code === 'connection_failed'
        ? t('statements.shareNeedsConnection')
        : t('statements.shareFailedMessage'),
  });
}

export function useShareAction(share) {
  return useAsyncAction(share, { onError: showShareFailure });
}
