import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { formatCounterpartyName, formatPhone } from '../../utils/formatNames';
import { Amount } from '../Amount';
import { IconAvatar, InitialsAvatar } from '../Avatar';
import { ListRow } from '../lists/ListRow';
import { SyncBadge } from '../SyncBadge';
import { Caption } from '../Text';

export function CounterpartyRow({ counterparty, onPress }) {
  const { t } = useTranslation();
  const { name, phone, isWalkIn, balanceCents, queueItem } = counterparty;
  return (
    <ListRow
      leading={
        isWalkIn ? (
          <IconAvatar icon={Footprints} tone="success" />
        ) : (
          <InitialsAvatar name={name} />
        )
      }
      title={formatCounterpartyName(counterparty)}
      caption={
        isWalkIn ? t('counterparties.walkInHint') : phone && formatPhone(phone)
      }
      badge={queueItem && <SyncBadge queueItem={queueItem} />}
      onPress={onPress}
    >
      {balanceCents !== 0 && (
        <>
          <Amount
            cents={Math.abs(balanceCents)}
            color={balanceCents > 0 ? 'warning' : 'text'}
          />
          <Caption>
            {balanceCents > 0
              ? t('counterparties.owesYou')
              : t('counterparties.youOwe')}
          </Caption>
        </>
      )}
    </ListRow>
  );
}
