import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from './overlayStore';
import { ToastHost } from './Toast';

/** Shows all sheets, dialogs and toasts above `children`, because iOS cannot stack modals freely. */
export function OverlayHost({ children }) {
  const overlays = useOverlayStore(state => state.overlays);
  return (
    <View style={styles.host}>
      <View
        aria-hidden={overlays.length > 0}
        collapsable={false}
        style={styles.host}
      >
        {children}
      </View>
      {overlays.map(({ id, Component, props, closeOverlay }, index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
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
});
