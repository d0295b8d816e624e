import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { Button } from '../Button';
import { BarFontScale } from '../fontScale';
import { Column, Row } from '../Stack';
import { useBottomBarLayout } from './bottomBars';
import {
  KeyboardAwareScrollView,
  KeyboardAwareView,
} from './KeyboardAwareView';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** The root of every screen: a header, then `ScreenContent` or a list, then an optional `Footer`. */
export function Screen({ style, children }) {
  return (
    <KeyboardAwareView style={[styles.screen, style]}>
      {children}
    </KeyboardAwareView>
  );
}

export function ScreenContent({
  canRefresh,
  gap = 'md',
  hasFloatingButton,
  children,
}) {
  const refreshControl = useRefreshControl();
  const paddingBottom =
    useBottomInset() + spacing.lg + (hasFloatingButton ? sizes.button : 0);
  return (
    <KeyboardAwareScrollView
      refreshControl={canRefresh ? refreshControl : undefined}
      contentContainerStyle={[
        styles.content,
        { gap: spacing[gap], paddingTop: spacing[gap], paddingBottom },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Stays at the bottom of the screen, above the keyboard and the home bar. */
export function Footer({ children }) {
  const paddingBottom = Math.max(useBottomInset() + spacing.xs, spacing.md);
  const measureBar = useBottomBarLayout();
  return (
    <View onLayout={measureBar} style={[styles.footer, { paddingBottom }]}>
      <BarFontScale>{children}</BarFontScale>
    </View>
  );
}

/** Gives its buttons equal widths. */
export function ButtonRow({ children }) {
  return (
    <Row>
      {Children.toArray(children).map(child => (
        <Column key={child.key} isFlexible>
          {child}
        </Column>
      ))}
    </Row>
  );
}

/** The main action of a list. The list leaves room for it with `hasFloatingButton`. */
export function FloatingButton(props) {
  const bottom = useBottomInset() + spacing.lg;
  const measureBar = useBottomBarLayout(bottom);
  return (
    <View onLayout={measureBar} style={[styles.floating, { bottom }]}>
      <BarFontScale>
        <Button style={styles.floatingButton} {...props} />
      </BarFontScale>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
  },
  floating: {
    position: 'absolute',
    right: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  floatingButton: { paddingLeft: spacing.lg, paddingRight: spacing.xl },
});
