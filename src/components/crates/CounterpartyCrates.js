import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { RowCard } from '../Card';
import { Chip } from '../Chips';
import { ListRow } from '../lists/ListRow';
import { promptForCrateReturn } from './crateActions';
import { CrateAvatar } from './CrateAvatar';
import { useNamedCrateBalances } from './useNamedCrateBalances';

/** A card of the counterparty's unreturned crates. Renders nothing when there are none. */
export function CounterpartyCrates({ counterpartyId }) {
  const { t } = useTranslation();
  const balances = (useNamedCrateBalances().data ?? []).filter(
    balance => balance.counterpartyId === counterpartyId,
  );
  return (
    balances.length > 0 && (
      <RowCard>
        {balances.map(balance => (
          <ListRow
            key={balance.id}
            leading={<CrateAvatar />}
            title={t('crates.countOut', { count: balance.count })}
            caption={joinCaption(
              balance.crateTypeName,
              t('crates.depositAmount', {
                amount: formatAmount(balance.depositCents),
              }),
            )}
          >
            <Chip
              label={t('crates.takeBack')}
              onPress={() => promptForCrateReturn(balance)}
            />
          </ListRow>
        ))}
      </RowCard>
    )
  );
}
