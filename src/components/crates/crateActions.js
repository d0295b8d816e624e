import { sumBy } from '@dawnstall/domain/decimal';
import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { createCrateReturn } from '../../api/crates';
import { formatCounterpartyName, joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { requirePositive } from '../forms/schemas';
import { openOverlay } from '../overlays/overlayStore';
import { showToast } from '../overlays/Toast';
import { CrateCountSheet } from './CrateCountSheet';

function calculateReturnCents(rates, count) {
  let unmatchedCount = count;
  return sumBy(rates, rate => {
    const matchedCount = Math.min(unmatchedCount, rate.count);
    unmatchedCount -= matchedCount;
    return Math.min(matchedCount * rate.unitPriceCents, rate.depositCents);
  });
}

/** Asks how many crates of `balance`, an item of `useCrateBalancesQuery`, to return, and saves it. */
export async function promptForCrateReturn(balance) {
  const id = createUuid();
  const { counterpartyId, crateTypeId, direction } = balance;
  const crateReturn = await openOverlay(CrateCountSheet, {
    title: formatCounterpartyName(balance.counterparty),
    caption: joinCaption(
      balance.crateTypeName,
      t('crates.outstandingCount', {
        count: balance.count,
        context: direction,
      }),
    ),
    hint: t('crates.returnHint', { context: direction }),
    maxCount: balance.count,
    submitLabel: t('common.save'),
    calculateCents: count => calculateReturnCents(balance.rates, count),
    saveCount: count =>
      createCrateReturn({
        id,
        counterpartyId,
        crateTypeId,
        direction,
        count: requirePositive(count),
      }),
  });
  if (crateReturn) {
    showToast(
      t('crates.returnSaved', {
        count: crateReturn.count,
        amount: formatAmount(crateReturn.totalCents),
      }),
    );
  }
}
