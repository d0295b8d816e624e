import { prorateCents } from '@dawnstall/domain/money';
import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { createCrateReturn } from '../../api/crates';
import { formatCounterpartyName, joinCaption } from '../../utils/formatNames';
import { openOverlay } from '../overlays/overlayStore';
import { showToast } from '../overlays/Toast';
import { CrateCountSheet } from './CrateCountSheet';

/** Asks how many crates of `balance`, an item of `useNamedCrateBalances`, came back, and saves it. */
export async function promptForCrateReturn(balance) {
  const id = createUuid();
  const { counterpartyId, crateTypeId } = balance;
  const crateReturn = await openOverlay(CrateCountSheet, {
    title: t('crates.takeBackTitle'),
    caption: joinCaption(
      formatCounterpartyName(balance.counterparty),
      balance.crateTypeName,
    ),
    maxCount: balance.count,
    submitLabel: t('common.save'),
    calculateCents: count =>
      prorateCents(balance.depositCents, count, balance.count),
    saveCount: count =>
      count > 0 &&
      createCrateReturn({ id, counterpartyId, crateTypeId, count }),
  });
  if (crateReturn) {
    showToast(t('crates.returnSaved'));
  }
}
