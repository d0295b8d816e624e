import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

// Four modules of the smallest symbol, which has 21.
const QUIET_ZONE_RATIO = 4 / 21;

/** A black symbol on white. `size` includes the quiet zone that scanners need. */
export function QrCode({ value, size = 220, accessibilityLabel }) {
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      style={styles.frame}
    >
      <QRCode value={value} size={size} quietZone={size * QUIET_ZONE_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
});
