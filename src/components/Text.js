import { use } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, fontWeights, typography } from '../theme';
import { MaxFontScaleContext } from './fontScale';

/** `variant`, `color` and `weight` are keys of the theme's `typography`, `colors` and `fontWeights`. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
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
    />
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
  return (
    <FittedText
      variant="label"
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
