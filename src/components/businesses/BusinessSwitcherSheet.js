import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { isUnsynced, useOfflineQueueStore } from '../../store/offlineQueue';
import { selectOwnedBusiness, useSessionStore } from '../../store/session';
import { joinCaption } from '../../utils/formatNames';
import { IconAvatar, InitialsAvatar } from '../Avatar';
import { Badge } from '../Badge';
import { RowCard } from '../Card';
import { RadioRow } from '../forms/RadioCardField';
import { ListRow } from '../lists/ListRow';
import { Sheet } from '../overlays/Sheet';
import { Caption } from '../Text';
import { InvitationCards } from './InvitationCards';

function BusinessRow({ business, ...props }) {
  const { t } = useTranslation();
  const count = useOfflineQueueStore(
    state =>
      state.items.filter(
        item => item.businessId === business.id && isUnsynced(item),
      ).length,
  );
  return (
    <RadioRow
      leading={<InitialsAvatar name={business.name} />}
      title={business.name}
      caption={joinCaption(
        t(`business.permissions.${business.permission}`),
        business.market,
      )}
      badge={
        count > 0 && (
          <Badge tone="warning" label={t('sync.pendingCount', { count })} />
        )
      }
      {...props}
    />
  );
}

/** Closes with the id of the chosen business, or with null to create one. */
export function BusinessSwitcherSheet({ onClose }) {
  const { t } = useTranslation();
  const session = useSessionStore();
  return (
    <Sheet title={t('business.switch')} onDismiss={onClose}>
      <RowCard role="radiogroup">
        {session.businesses.map(business => (
          <BusinessRow
            key={business.id}
            business={business}
            isChecked={business.id === session.businessId}
            onPress={() => onClose(business.id)}
          />
        ))}
      </RowCard>
      <InvitationCards />
      {!selectOwnedBusiness(session) && (
        <RowCard>
          <ListRow
            leading={<IconAvatar icon={Plus} tone="info" />}
            title={t('business.createOwn')}
            onPress={() => onClose(null)}
          />
        </RowCard>
      )}
      {session.invitations.length === 0 && (
        <Caption>{t('business.switchHint')}</Caption>
      )}
    </Sheet>
  );
}
