import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Footer } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useBusiness, useCapability } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';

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
        confirmLabel: t('stock.void'),
        isDestructive: true,
      })
    ) {
      await voidRecord();
      showToast(successMessage);
    }
  }

  const voiding = useAsyncAction(confirmAndVoid, { onError: showError });
  return (
    useCapability('manageRecords') && (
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
