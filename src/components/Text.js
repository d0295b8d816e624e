import { use } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { colors, fontWeights, sizes, typography } from '../theme';
import { MaxFontScaleContext } from './fontScale';

/** Adds a word joiner, because a sentence could otherwise wrap between the minus sign and its amount. */
function joinMinusSigns(children) {
  return typeof children === 'string'
    ? children.replace(/(.−)¥/g, '$1\u2060¥')
    : children;
}

/** `variant`, `color` and `weight` are keys of the theme's `typography`, `colors` and `fontWeights`. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  children,
  ...props
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={use(MaxFontScaleContext)}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
      {...props}
    >
      {joinMinusSigns(children)}
    </NativeText>
  );
}

export function Caption(props) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

/** Text on one line, which shrinks to fit. */
export function FittedText(props) {
  return <Text numberOfLines={1} adjustsFontSizeToFit {...props} />;
}

/** A tile's label, which shrinks instead of breaking a word. */
export function TileLabel({ label, ...props }) {
  const isNarrowWindow = useWindowDimensions().width <= sizes.narrowWindow;
  return (
    <FittedText
      variant={isNarrowWindow ? 'caption' : 'label'}
      weight="medium"
      numberOfLines={label.split(' ').length}
      {...props}
    >
      {label}
    </FittedText>
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
});
