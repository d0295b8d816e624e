import { parseQty } from '@dawnstall/domain/quantity';
import { formatQty } from '../../utils/formatNumbers';
import { Amount } from '../Amount';
import { FittedText } from '../Text';

/** The right side of a stock row. `valueCents` is undefined for a member who may not see it. */
export function QuantityWithValue({
  qty,
  unit,
  valueCents,
  color,
  hasPlusSign,
}) {
  const sign = hasPlusSign && parseQty(qty) > 0 ? '+' : '';
  return (
    <>
      <FittedText variant="name" color={color}>
        {sign + formatQty(qty, unit)}
      </FittedText>
      {valueCents !== undefined && (
        <Amount
          cents={valueCents}
          variant="caption"
          color="textSecondary"
          hasPlusSign={hasPlusSign}
        />
      )}
    </>
  );
}
