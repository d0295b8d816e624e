import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomBarLayout } from '../components/layout/bottomBars';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useCapability } from '../store/session';
import { colors, radii, sizes, spacing } from '../theme';

const TAB_ICONS = {
  Home: House,
  Trade: ReceiptText,
  Stock: Package,
  Finance: Wallet,
  Profile: UserRound,
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const canViewFinance = useCapability('viewFinance');
  const measureBar = useBottomBarLayout();
  const routes = state.routes.filter(
    route => route.name !== 'Finance' || canViewFinance,
  );
  return (
    <View
      role="tablist"
      onLayout={measureBar}
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      {routes.map(route => {
        const Icon = TAB_ICONS[route.name];
        const isSelected = route === state.routes[state.index];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon
                size={sizes.iconLarge - spacing.xxs}
                color={colors[color]}
              />
            </View>
            <Text
              variant="chip"
              weight={isSelected ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(`common.tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm - spacing.xxs,
  },
  icon: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  selectedIcon: { backgroundColor: colors.controlBorder },
});
