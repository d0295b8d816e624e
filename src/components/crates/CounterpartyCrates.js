import { useTranslation } from 'react-i18next';
import { useCounterpartyCratesQuery } from '../../api/crates';
import { RowCard } from '../Card';
import { CrateAvatar } from './CrateAvatar';
import { CrateBalanceRow } from './CrateBalanceRow';

/** A card of the counterparty's unreturned crates. Renders nothing when there are none. */
export function CounterpartyCrates({ counterpartyId }) {
  const { t } = useTranslation();
  const balances = useCounterpartyCratesQuery(counterpartyId).data ?? [];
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
            caption={balance.crateTypeName}
          />
        ))}
      </RowCard>
    )
  );
}
