import { Amount } from './Amount';
import { Column, Row } from './Stack';
import { Caption } from './Text';
import { Touchable } from './Touchable';

/** The large amount that leads a card, under its `label` and optional `badge`. */
export function KeyFigure({ label, badge, cents, color = 'primary', onPress }) {
  return (
    <Touchable onPress={onPress}>
      <Column>
        <Row isSpread canWrap gap="xs">
          <Caption>{label}</Caption>
          {badge}
        </Row>
        <Amount
          cents={cents}
          variant="figure"
          color={color}
          hasSmallCents
          numberOfLines={1}
          adjustsFontSizeToFit
        />
      </Column>
    </Touchable>
  );
}
