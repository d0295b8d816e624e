import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import {
  formatCounterpartyName,
  formatPhone,
  joinCaption,
} from '../../utils/formatNames';
import { Amount } from '../Amount';
import { IconAvatar, InitialsAvatar } from '../Avatar';
import { ListRow } from '../lists/ListRow';
import { SyncBadge } from '../SyncBadge';
import { Caption } from '../Text';

export function CounterpartyAvatar({ counterparty, size }) {
  return counterparty.isWalkIn ? (
    <IconAvatar icon={Footprints} tone="success" size={size} />
  ) : (
    <InitialsAvatar name={counterparty.name} size={size} />
  );
}

/** `balanceCents` replaces the net balance in a list of one ledger side. */
export function CounterpartyRow({
  counterparty,
  balanceCents = counterparty.balanceCents,
  onPress,
}) {
  const { t } = useTranslation();
  const { phone, isWalkIn, queueItem } = counterparty;
  return (
    <ListRow
      leading={<CounterpartyAvatar counterparty={counterparty} />}
      title={formatCounterpartyName(counterparty)}
      caption={
        isWalkIn
          ? t('counterparties.walkInHint')
          : joinCaption(
              phone && formatPhone(phone),
              counterparty.linkedBusinessId && t('linkedTrades.linked'),
            )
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
