import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones } from '../theme';
import { formatInitials } from '../utils/formatNames';
import { Text } from './Text';

const ICON_SCALE = 0.56;

export function Avatar({ size = sizes.avatar, backgroundColor, children }) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      {children}
    </View>
  );
}

export function IconAvatar({
  icon: Icon,
  tone = 'neutral',
  size = sizes.avatar,
}) {
  return (
    <Avatar size={size} backgroundColor={tones[tone].background}>
      <Icon size={size * ICON_SCALE} color={tones[tone].foreground} />
    </Avatar>
  );
}

export function InitialsAvatar({
  name,
  size = sizes.avatar,
  color = 'primary',
  background = 'tint',
}) {
  return (
    <Avatar size={size} backgroundColor={colors[background]}>
      <Text
        variant={size > sizes.avatar ? 'title' : 'caption'}
        weight="bold"
        color={color}
        allowFontScaling={false}
      >
        {formatInitials(name)}
      </Text>
    </Avatar>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
