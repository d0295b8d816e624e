import { useTranslation } from 'react-i18next';
import { useCounterpartiesQuery } from '../../api/counterparties';
import { useCanWrite } from '../../store/session';
import { sizes } from '../../theme';
import { formatAmount } from '../../utils/formatNumbers';
import { Chip } from '../Chips';
import { useScaledWidth } from '../fontScale';
import { ListRow } from '../lists/ListRow';
import { showMessage } from '../overlays/Dialog';
import { Caption } from '../Text';
import { promptForCrateReturn } from './crateActions';

const MIN_TEXT_WIDTH = 128;

/** A `ListRow` with the deposit of `balance` and the button that returns its crates. */
export function CrateBalanceRow({ balance, leading, ...rowProps }) {
  const { t } = useTranslation();
  const counterparties = useCounterpartiesQuery().data;
  const canWrite = useCanWrite();
  const hasAvatar = useScaledWidth() > sizes.narrowWindow;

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
      leading={hasAvatar && leading}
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
