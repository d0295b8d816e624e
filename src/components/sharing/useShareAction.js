import { t } from 'i18next';
import { showMessage } from '../../components/overlays/Dialog';
import { useAsyncAction } from '../../components/useAsyncAction';

function showShareFailure({ code }, context) {
  showMessage({
    tone: 'error',
    title: t('statements.shareFailedTitle', { context }),
    message:
      code === 'connection_failed'
        ? t('statements.shareNeedsConnection')
        : t('statements.shareFailedMessage'),
  });
}

/** `context` selects the failure's title, which by default names a statement. */
export function useShareAction(share, context) {
  return useAsyncAction(share, {
    onError: error => showShareFailure(error, context),
  });
}
