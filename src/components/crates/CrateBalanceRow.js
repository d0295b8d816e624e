import { useTranslation } from 'react-i18next';
import { useCapability } from '../../store/session';
import { Chip } from '../Chips';
import { ListRow } from '../lists/ListRow';
import { promptForCrateReturn } from './crateActions';

/** A `ListRow` with the button that returns crates of `balance`. */
export function CrateBalanceRow({ balance, ...rowProps }) {
  const { t } = useTranslation();
  const canReturn = useCapability('manageRecords');
  return (
    <ListRow {...rowProps}>
      {canReturn && (
        <Chip
          label={t('crates.return', { context: balance.direction })}
          onPress={() => promptForCrateReturn(balance)}
        />
      )}
    </ListRow>
  );
}
