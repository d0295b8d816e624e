import { sumBy } from '@dawnstall/domain/decimal';
import { t } from 'i18next';
import { useState } from 'react';
import { createCrateReturn } from '../../api/crates';
import { formatCounterpartyName, joinCaption } from '../../utils/formatNames';
import { formatAmount } from '../../utils/formatNumbers';
import { ChoiceChips } from '../Chips';
import { requirePositive } from '../forms/schemas';
import { useRecordId } from '../forms/useForm';
import { openOverlay } from '../overlays/overlayStore';
import { showToast } from '../overlays/Toast';
import { CrateCountSheet } from './CrateCountSheet';

const REFUND_METHODS = ['cash', 'wechat', 'alipay'];
const NO_REFUND = 'none';

function calculateReturnCents(rates, count) {
  let unmatchedCount = count;
  return sumBy(rates, rate => {
    const matchedCount = Math.min(unmatchedCount, rate.count);
    unmatchedCount -= matchedCount;
    return Math.min(matchedCount * rate.unitPriceCents, rate.depositCents);
  });
}

function CrateReturnSheet({ balance, onClose }) {
  const id = useRecordId();
  const { counterpartyId, counterparty, crateTypeId, direction } = balance;
  // The walk-in counterparty is many people, so a prepayment would not reach the one who paid.
  const canRefund =
    counterparty.isWalkIn && direction === 'sale' && balance.depositCents > 0;
  const [refundChoice, setRefundChoice] = useState(
    canRefund ? 'cash' : NO_REFUND,
  );
  const refundMethod = refundChoice === NO_REFUND ? undefined : refundChoice;
  return (
    <CrateCountSheet
      title={formatCounterpartyName(counterparty)}
      caption={joinCaption(
        balance.crateTypeName,
        t('crates.outstandingCount', {
          count: balance.count,
          context: direction,
        }),
      )}
      hint={
        refundMethod
          ? t('crates.refundHint')
          : t('crates.returnHint', { context: direction })
      }
      maxCount={balance.count}
      submitLabel={t('common.save')}
      calculateCents={count => calculateReturnCents(balance.rates, count)}
      saveCount={count =>
        createCrateReturn({
          id,
          counterpartyId,
          crateTypeId,
          direction,
          count: requirePositive(count),
          refundMethod,
        })
      }
      onClose={onClose}
    >
      {canRefund && (
        <ChoiceChips
          label={t('crates.refundMethod')}
          options={[
            ...REFUND_METHODS.map(value => ({
              value,
              label: t(`payments.methods.${value}`),
            })),
            { value: NO_REFUND, label: t('crates.noRefund') },
          ]}
          value={refundChoice}
          onChange={setRefundChoice}
          isStretched
        />
      )}
    </CrateCountSheet>
  );
}

/** Asks how many crates of `balance`, an item of `useCrateBalancesQuery`, to return, and saves it. */
export async function promptForCrateReturn(balance) {
  const crateReturn = await openOverlay(CrateReturnSheet, { balance });
  if (crateReturn) {
    const { count, totalCents, refundMethod } = crateReturn;
    const options = { count, amount: formatAmount(totalCents) };
    showToast(
      refundMethod
        ? t('crates.refundSaved', options)
        : t('crates.returnSaved', options),
    );
  }
}
