import { Amount } from '../../components/Amount';
import { DetailRow } from '../../components/lists/ListRow';

export function FigureRows({ figures }) {
  return figures.map(({ label, cents, hasPlusSign }) => (
    <DetailRow key={label} label={label}>
      <Amount cents={cents} hasPlusSign={hasPlusSign} />
    </DetailRow>
  ));
}
