import { use, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../theme';
import { MaxFontScaleContext } from '../fontScale';
import { Row } from '../Stack';

export function InputFrame({ isFocused, isInvalid, style, children }) {
  return (
    <Row
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      {children}
    </Row>
  );
}

/** A bordered text input with optional `leading` and `trailing` elements. */
export function Input({
  leading,
  trailing,
  isInvalid,
  style,
  inputStyle,
  onFocus,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} style={style}>
      {leading}
      <TextInput
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={use(MaxFontScaleContext)}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputStyle]}
        {...props}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    padding: 0,
    fontSize: typography.name.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
