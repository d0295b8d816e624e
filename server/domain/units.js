import { RuleError } from './errors.js';
import { prorateCents } from './money.js';

export const UNITS = ['kg', 'jin', 'box', 'bag', 'piece'];

const JIN_PER_UNIT = { kg: 2, jin: 1 };

/** Lists the units in which a product stocked in `unit` can be traded. */
export function listCompatibleUnits(unit) {
  return unit in JIN_PER_UNIT ? Object.keys(JIN_PER_UNIT) : [unit];
}

export function convertQty(qtyMilli, fromUnit, toUnit) {
  if (fromUnit === toUnit) {
    return qtyMilli;
  }
  if (!listCompatibleUnits(fromUnit).includes(toUnit)) {
    throw new RuleError(
      'unit_mismatch',
      `unit (${fromUnit}) does not convert to ${toUnit}`,
      {
        fromUnit,
        toUnit,
      },
    );
  }
  return (qtyMilli * JIN_PER_UNIT[fromUnit]) / JIN_PER_UNIT[toUnit];
}

/** Converts a price between compatible units, rounding half up. */
export function convertUnitPrice(unitPriceCents, fromUnit, toUnit) {
  return fromUnit === toUnit
    ? unitPriceCents
    : prorateCents(
        unitPriceCents,
        JIN_PER_UNIT[toUnit],
        JIN_PER_UNIT[fromUnit],
      );
}
