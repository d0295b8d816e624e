import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { BusinessCard } from '../../components/businesses/BusinessCard';
import { InvitationCards } from '../../components/businesses/InvitationCards';
import { OrphanedItemsNotice } from '../../components/businesses/OrphanedItemsNotice';
import { Button, TextButton } from '../../components/Button';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { LegalLinks } from '../../components/LegalLinks';
import { DetailRow } from '../../components/lists/ListRow';
import { confirmAction } from '../../components/overlays/Dialog';
import { PlanPanel } from '../../components/plan/PlanPanel';
import { Column } from '../../components/Stack';
import { isUnsynced, useOfflineQueueStore } from '../../store/offlineQueue';
import { useBusiness, useSessionStore } from '../../store/session';
import { formatPhone, joinCaption } from '../../utils/formatNames';
import { ProfileMenu } from './ProfileMenu';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { memberName } = useBusiness();
  const user = useSessionStore(state => state.user);

  async function confirmAndSignOut() {
    const count = useOfflineQueueStore
      .getState()
      .items.filter(isUnsynced).length;
    const message =
      count > 0
        ? t('auth.signOutUnsynced', { count })
        : t('auth.signOutMessage');
    if (
      await confirmAction({
        title: t('auth.signOutTitle'),
        message,
        confirmLabel: t('auth.signOut'),
      })
    ) {
      await signOut();
    }
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Profile')} />
      <SyncBanner />
      <ScreenContent>
        <BusinessCard>
          <DetailRow
            label={t('profile.signedInAs')}
            value={joinCaption(memberName, formatPhone(user.phone))}
          />
          <PlanPanel />
        </BusinessCard>
        <OrphanedItemsNotice />
        <InvitationCards />
        <ProfileMenu />
        <Column isFlexible />
        <Button
          label={t('auth.signOut')}
          variant="secondary"
          onPress={confirmAndSignOut}
        />
        <TextButton
          label={t('profile.deletion.title')}
          color="textSecondary"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
        <LegalLinks />
      </ScreenContent>
    </Screen>
  );
}
