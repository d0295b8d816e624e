import { useTranslation } from 'react-i18next';
import { useCrateBalancesQuery } from '../../api/crates';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { RowCard } from '../Card';
import { CrateAvatar } from './CrateAvatar';
import { CrateBalanceRow } from './CrateBalanceRow';

/** A card of the counterparty's unreturned crates. Renders nothing when there are none. */
export function CounterpartyCrates({ counterpartyId }) {
  const { t } = useTranslation();
  const balances = (useCrateBalancesQuery().data ?? []).filter(
    balance => balance.counterpartyId === counterpartyId,
  );
  return (
    balances.length > 0 && (
      <RowCard>
        {balances.map(balance => (
          <CrateBalanceRow
            key={balance.id}
            balance={balance}
            leading={<CrateAvatar />}
            title={t('crates.outstandingCount', {
              count: balance.count,
              context: balance.direction,
            })}
            caption={joinCaption(
              balance.crateTypeName,
              t('crates.depositAmount', {
                amount: formatAmount(balance.depositCents),
              }),
            )}
          />
        ))}
      </RowCard>
    )
  );
}
