import { StyleSheet } from 'react-native';
import { Text } from '../Text';

/** Text that ignores the sender's font scale, because the image is read on another phone. */
export function ImageText({ isFixedWidth, ...props }) {
  return (
    <Text
      allowFontScaling={false}
      style={isFixedWidth && styles.fixedWidth}
      {...props}
    />
  );
}

export function ImageCaption(props) {
  return <ImageText variant="caption" color="textSecondary" {...props} />;
}

const styles = StyleSheet.create({
  fixedWidth: { flexShrink: 0 },
});
