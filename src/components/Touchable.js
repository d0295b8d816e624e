import { Pressable, StyleSheet, View } from 'react-native';

/** A button that shows that it is pressed. Without `onPress` it is a plain view. */
export function Touchable({
  onPress,
  isDisabled,
  role = 'button',
  style,
  ...props
}) {
  if (!onPress) {
    return <View style={style}>{props.children}</View>;
  }
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
