import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { useCanWrite } from '../../store/session';
import { formatAmount } from '../../utils/formatNumbers';
import { Chip } from '../Chips';
import { ListRow } from '../lists/ListRow';
import { showMessage } from '../overlays/Dialog';
import { Caption } from '../Text';
import { promptForCrateReturn } from './crateActions';

const MIN_TEXT_WIDTH = 128;

/** A `ListRow` with the deposit of `balance` and the button that returns its crates. */
export function CrateBalanceRow({ balance, ...rowProps }) {
  const { t } = useTranslation();
  const counterparties = useCounterpartiesQuery().data;
  const canWrite = useCanWrite();

  function startReturn() {
    const counterparty = counterparties?.find(
      ({ id }) => id === balance.counterpartyId,
    );
    return balance.direction === 'purchase' && counterparty?.linkedBusinessId
      ? showMessage({
          tone: 'info',
          title: t('crates.linkedSellerTitle'),
          message: t('crates.linkedSellerMessage', { name: counterparty.name }),
        })
      : promptForCrateReturn(balance);
  }

  return (
    <ListRow
      badge={
        <Caption>
          {balance.depositCents > 0
            ? t('crates.depositAmount', {
                amount: formatAmount(balance.depositCents),
              })
            : t('crates.noDeposit')}
        </Caption>
      }
      minTextWidth={MIN_TEXT_WIDTH}
      {...rowProps}
    >
      {canWrite && (
        <Chip
          label={t('crates.return', { context: balance.direction })}
          onPress={startReturn}
        />
      )}
    </ListRow>
  );
}
