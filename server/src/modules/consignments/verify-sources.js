// A settlement signs values from rows that are outside the chain, so it first checks them against
// the append-only movements and account entries, and against the previous settlement.
import { RuleError } from '@dawnstall/domain/errors';
import { isEqual, pick } from 'es-toolkit';
import { findAlteredLot } from '../consigned-stock/service.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { findAlteredCharge, listCharges } from './charge-queries.js';
import { isReceivedLot, selectSignedCharge } from './figures.js';

const FIXED_LOT_FIELDS = [
  'id',
  'productId',
  'unit',
  'origin',
  'qty',
  'packageCount',
];

function selectTerms({ commission, lots }) {
  return [
    commission,
    lots.filter(isReceivedLot).map(lot => pick(lot, FIXED_LOT_FIELDS)),
  ];
}

async function matchesSettlement(transaction, consignment, settlementId) {
  const [{ isAltered, counterpartyId, settlement }, charges] =
    await Promise.all([
      getVerifiedOrder(transaction, settlementId),
      listCharges(transaction, consignment),
    ]);
  return (
    !isAltered &&
    counterpartyId === consignment.consignorId &&
    isEqual(selectTerms(settlement.figures), selectTerms(consignment)) &&
    settlement.figures.charges.every(signedCharge =>
      charges.some(charge => isEqual(selectSignedCharge(charge), signedCharge)),
    )
  );
}

export async function assertSourcesUnaltered(transaction, consignment) {
  const { id, settlements } = consignment;
  const previous = settlements.at(-1);
  if (
    (await findAlteredLot(transaction, id)) ||
    (await findAlteredCharge(transaction, id)) ||
    (previous &&
      !(await matchesSettlement(transaction, consignment, previous.id)))
  ) {
    throw new RuleError(
      'record_altered',
      `consignment (${id}) differs from its movements, account entries or last settlement`,
    );
  }
}
