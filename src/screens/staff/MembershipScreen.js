import { useTranslation } from 'react-i18next';
import { leaveBusiness } from '../../api/businesses';
import { BusinessCard } from '../../components/businesses/BusinessCard';
import { Button } from '../../components/Button';
import { Footer, Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { Notice } from '../../components/Notice';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { Caption } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { isUnsynced, useQueueItems } from '../../store/offlineQueue';
import { useBusiness } from '../../store/session';
import { PermissionTable } from './PermissionTable';

/** A manager's or clerk's own permission, and the way to leave the business. */
export function MembershipScreen() {
  const { t } = useTranslation();
  const { name, permission } = useBusiness();
  const count = useQueueItems(isUnsynced).length;

  async function confirmAndLeave() {
    const isConfirmed = await confirmAction({
      title: t('staff.leaveTitle', { name }),
      message: t('staff.leaveMessage'),
      content: count > 0 && (
        <Notice tone="warning" message={t('staff.leaveUnsynced', { count })} />
      ),
      confirmLabel: t('staff.confirmLeave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaveBusiness();
      showToast(t('staff.left', { name }));
    }
  }

  const departure = useAsyncAction(confirmAndLeave, { onError: showError });
  return (
    <Screen>
      <StackHeader title={t('staff.ownPermission')} />
      <SyncBanner />
      <ScreenContent>
        <BusinessCard>
          <Caption>{t('staff.ownPermissionHint')}</Caption>
        </BusinessCard>
        <PermissionTable
          title={t('staff.ownPermissionTitle')}
          permissions={[permission]}
        />
      </ScreenContent>
      <Footer>
        <Button
          label={t('staff.leave')}
          variant="secondary"
          isBusy={departure.isRunning}
          onPress={departure.run}
        />
      </Footer>
    </Screen>
  );
}
