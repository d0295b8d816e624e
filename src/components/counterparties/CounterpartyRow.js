import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { useAgeing } from '../../api/ageing';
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
import { OverdueBadge } from './OverdueBadge';

export function CounterpartyAvatar({ counterparty, size }) {
  return counterparty.isWalkIn ? (
    <IconAvatar icon={Footprints} tone="success" size={size} />
  ) : (
    <InitialsAvatar name={counterparty.name} size={size} />
  );
}

/** Returns the balance on `side`, or else the net one. It is positive when the counterparty owes. */
function selectBalanceCents(counterparty, side) {
  if (!side) {
    return counterparty.balanceCents;
  }
  return side === 'receivable'
    ? counterparty.receivableCents
    : -counterparty.payableCents;
}

export function getBalanceLabelKey(
  balanceCents,
  { receivableCents, payableCents },
) {
  if (balanceCents > 0) {
    return receivableCents > 0
      ? 'counterparties.owesYou'
      : 'counterparties.sides.payable.prepayment';
  }
  return payableCents > 0
    ? 'counterparties.youOwe'
    : 'counterparties.sides.receivable.prepayment';
}

/** `side` limits the balance to one ledger side, and `ageing` adds the overdue flag. */
export function CounterpartyRow({ counterparty, side, ageing, onPress }) {
  const { t } = useTranslation();
  const { phone, isWalkIn, queueItem } = counterparty;
  const balanceCents = selectBalanceCents(counterparty, side);
  return (
    <ListRow
      leading={<CounterpartyAvatar counterparty={counterparty} />}
      title={formatCounterpartyName(counterparty)}
      caption={
        isWalkIn
          ? balanceCents === 0 && t('counterparties.walkInHint')
          : joinCaption(
              phone && formatPhone(phone),
              counterparty.linkedBusinessId && t('linkedTrades.linked'),
            )
      }
      badge={
        queueItem ? (
          <SyncBadge queueItem={queueItem} />
        ) : (
          ageing?.overdueDays > 0 && (
            <OverdueBadge dayCount={ageing.overdueDays} />
          )
        )
      }
      onPress={onPress}
    >
      {balanceCents !== 0 && (
        <>
          <Amount
            cents={Math.abs(balanceCents)}
            color={balanceCents > 0 ? 'warning' : 'text'}
          />
          <Caption>{t(getBalanceLabelKey(balanceCents, counterparty))}</Caption>
        </>
      )}
    </ListRow>
  );
}

/** A `CounterpartyRow` that reads its own ageing. */
export function CounterpartyRowWithAgeing(props) {
  const ageing = useAgeing(props.counterparty, props.side);
  return <CounterpartyRow ageing={ageing} {...props} />;
}
