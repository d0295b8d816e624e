import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Avatar } from '../../components/Avatar';
import { BarFontScale } from '../../components/fontScale';
import { isRouteLocked } from '../../components/plan/writeRoutes';
import { TileLabel } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBusiness } from '../../store/session';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { useRoleLayout } from './roleLayouts';

const SHORTCUT_COLORS = [colors.success, colors.info, colors.orange];
const LOCKED_APPEARANCE = { icon: Lock, color: colors.secondary };

function Shortcut({ label, icon: Icon, color, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <View style={styles.wave}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 112 84"
          preserveAspectRatio="none"
          aria-hidden
        >
          <Path d="M0 82C22 60 66 51 112 53v31H0z" fill={colors.tint} />
        </Svg>
      </View>
      <BarFontScale>
        <TileLabel label={label} style={styles.label} />
      </BarFontScale>
      <Avatar backgroundColor={color}>
        <Icon size={sizes.iconLarge} color={colors.textInverse} />
      </Avatar>
    </Touchable>
  );
}

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const { shortcuts } = useRoleLayout();
  return (
    <View style={styles.row}>
      <View style={styles.backdrop} />
      {shortcuts.map(({ labelKey, icon, routeName, params }, index) => (
        <Shortcut
          key={labelKey}
          label={t(labelKey)}
          icon={icon}
          color={SHORTCUT_COLORS[index]}
          {...(isRouteLocked(routeName, business) && LOCKED_APPEARANCE)}
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
  // Continues the header behind the tiles, far enough up to cover a pull to refresh.
  backdrop: {
    position: 'absolute',
    top: -sizes.shortWindow,
    bottom: '45%',
    left: -spacing.lg,
    right: -spacing.lg,
    backgroundColor: colors.primary,
    borderRadius: radii.sheet,
  },
  tile: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    boxShadow: shadows.raised,
  },
  wave: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  label: { alignSelf: 'stretch', paddingLeft: spacing.xs },
});
