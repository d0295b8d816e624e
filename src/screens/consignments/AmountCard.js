import { Card, Divider } from '../../components/Card';
import { KeyFigure } from '../../components/KeyFigure';
import { DetailRow } from '../../components/lists/ListRow';
import { Column } from '../../components/Stack';
import { formatAmountLabel } from './formatConsignments';

/** The amount between the two parties, as `role` reads it, above the `rows` that add up to it. */
export function AmountCard({
  role,
  amountCents,
  isSettled,
  badge,
  rows,
  children,
}) {
  return (
    <Card>
      <KeyFigure
        label={formatAmountLabel(amountCents, role, isSettled)}
        badge={badge}
        cents={Math.abs(amountCents)}
        color={amountCents < 0 ? 'warning' : 'primary'}
      />
      {children}
      <Divider />
      <Column gap="sm">
        {rows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </Column>
    </Card>
  );
}
