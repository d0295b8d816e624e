import { useTranslation } from 'react-i18next';
import { useBusiness, useCanWrite } from '../store/session';
import { formatInstant } from '../utils/formatDates';
import { Button } from './Button';
import { Footer } from './layout/Screen';
import { Notice } from './Notice';
import { confirmAction, showError } from './overlays/Dialog';
import { showToast } from './overlays/Toast';
import { useAsyncAction } from './useAsyncAction';

/** Offers `voidRecord` to an owner or manager, who first confirms `title` and `message`. */
export function VoidFooter({
  label,
  title,
  message,
  successMessage,
  voidRecord,
}) {
  const { t } = useTranslation();

  async function confirmAndVoid() {
    if (
      await confirmAction({
        title,
        message,
        confirmLabel: t('common.void'),
        isDestructive: true,
      })
    ) {
      await voidRecord();
      showToast(successMessage);
    }
  }

  const voiding = useAsyncAction(confirmAndVoid, { onError: showError });
  return (
    useCanWrite('manageRecords') && (
      <Footer>
        <Button
          label={label}
          variant="secondary"
          isDisabled={voiding.isRunning}
          onPress={voiding.run}
        />
      </Footer>
    )
  );
}

export function VoidedNotice({ voidedAt }) {
  const { t } = useTranslation();
  const business = useBusiness();
  return voidedAt ? (
    <Notice
      tone="neutral"
      message={t('stock.voidedAt', { time: formatInstant(voidedAt, business) })}
    />
  ) : null;
}
