import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { InitialsAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { TabHeader } from '../../components/layout/TabHeader';
import { DetailRow } from '../../components/lists/ListRow';
import { confirmAction } from '../../components/overlays/Dialog';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { isUnsynced, useOfflineQueueStore } from '../../store/offlineQueue';
import { useBusiness, useSessionStore } from '../../store/session';
import { sizes } from '../../theme';
import { formatPhone, joinCaption } from '../../utils/formatNames';
import { ProfileMenu } from './ProfileMenu';

function BusinessCard() {
  const { t } = useTranslation();
  const business = useBusiness();
  const user = useSessionStore(state => state.user);
  return (
    <Card>
      <Row gap="md">
        <InitialsAvatar
          name={business.name}
          size={sizes.avatarLarge}
          color="textInverse"
          background="primary"
        />
        <Column gap="xxs" isFlexible>
          <Text variant="title">{business.name}</Text>
          <Caption>
            {joinCaption(
              t(`business.permissions.${business.permission}`),
              t(`business.roles.${business.role}`),
              business.market,
            )}
          </Caption>
        </Column>
      </Row>
      <Divider />
      <DetailRow
        label={t('profile.signedInAs')}
        value={formatPhone(user.phone)}
      />
    </Card>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();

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
        <BusinessCard />
        <ProfileMenu />
        <Column isFlexible />
        <Button
          label={t('auth.signOut')}
          variant="secondary"
          onPress={confirmAndSignOut}
        />
      </ScreenContent>
    </Screen>
  );
}
