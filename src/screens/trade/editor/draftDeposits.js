/** Returns `deposits` with `deposit` in place of the one of its crate type. A count of 0 removes it. */
export function setDeposit(deposits, deposit) {
  const depositsByType = new Map(
    [...deposits, deposit].map(entry => [entry.crateTypeId, entry]),
  );
  return [...depositsByType.values()].filter(({ count }) => count > 0);
}

/** Returns the deposit of `crateType` in `deposits`, or one for no crates at its current rate. */
export function getDeposit(deposits, { id, name, depositCents }) {
  return (
    deposits.find(({ crateTypeId }) => crateTypeId === id) ?? {
      crateTypeId: id,
      crateTypeName: name,
      count: 0,
      unitPriceCents: depositCents,
    }
  );
}

/** Goods sold by the box have no package count, and fill one crate a box. */
function countCrates(line) {
  return (
    line?.packageCount ??
    (line?.unit === 'box' ? Math.ceil(Number(line.qty)) : 0)
  );
}

/** Applies the change in a line's package count to the deposit of its product's `crateType`. */
export function adjustDeposits(
  { deposits = [] },
  crateType,
  { previousLine, line },
) {
  if (!crateType) {
    return deposits;
  }
  const deposit = getDeposit(deposits, crateType);
  const previousCount = countCrates(previousLine);
  const wasRemovedByUser = previousCount > 0 && deposit.count === 0;
  return wasRemovedByUser
    ? deposits
    : setDeposit(deposits, {
        ...deposit,
        count: deposit.count + countCrates(line) - previousCount,
      });
}
