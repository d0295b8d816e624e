import { StyleSheet, View } from 'react-native';
import { selectActiveOverlay, useOverlayStore } from './overlayStore';
import { ToastHost } from './Toast';

/** Shows all sheets, dialogs and toasts above `children`, because iOS cannot stack modals freely. */
export function OverlayHost({ children }) {
  const overlays = useOverlayStore(state => state.overlays);
  const activeOverlay = useOverlayStore(selectActiveOverlay);
  return (
    <View style={styles.host}>
      <View
        aria-hidden={Boolean(activeOverlay)}
        collapsable={false}
        style={styles.host}
      >
        {children}
      </View>
      {overlays.map(({ id, Component, props, closeOverlay, isSuspended }) => (
        <View
          key={id}
          aria-hidden={id !== activeOverlay?.id}
          collapsable={false}
          style={isSuspended ? styles.suspended : StyleSheet.absoluteFill}
        >
          <Component {...props} onClose={closeOverlay} />
        </View>
      ))}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  suspended: { display: 'none' },
});
