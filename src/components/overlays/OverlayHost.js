import { sortBy, unionBy } from 'es-toolkit';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSessionStore } from '../../store/session';
import {
  OverlayIdContext,
  selectActiveOverlay,
  useOverlayStore,
} from './overlayStore';
import { ToastHost } from './Toast';

const Overlay = memo(function OverlayContent({
  id,
  Component,
  props,
  onClose,
}) {
  return (
    <OverlayIdContext value={id}>
      <Component {...props} onClose={onClose} />
    </OverlayIdContext>
  );
});

/** Shows all sheets, dialogs and toasts above `children`, because iOS cannot stack modals freely. */
export function OverlayHost({ children }) {
  const overlays = useOverlayStore(state => state.overlays);
  const activeOverlay = useOverlayStore(selectActiveOverlay);
  // A closed overlay is hidden at once and unmounted later, so that its result is drawn first.
  const deferredOverlays = useDeferredValue(overlays);
  // It must not render without its business, as after the session has expired.
  const businessId = useSessionStore(state => state.businessId);
  const isSameBusiness = useDeferredValue(businessId) === businessId;
  const mountedOverlays = sortBy(
    unionBy(overlays, isSameBusiness ? deferredOverlays : [], ({ id }) => id),
    ['id'],
  );
  return (
    <View style={styles.host}>
      <View
        aria-hidden={Boolean(activeOverlay)}
        collapsable={false}
        style={styles.host}
      >
        {children}
      </View>
      {mountedOverlays.map(overlay => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== activeOverlay}
          collapsable={false}
          style={
            overlays.includes(overlay) && !overlay.isSuspended
              ? StyleSheet.absoluteFill
              : styles.hidden
          }
        >
          <Overlay
            id={overlay.id}
            Component={overlay.Component}
            props={overlay.props}
            onClose={overlay.closeOverlay}
          />
        </View>
      ))}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  hidden: { display: 'none' },
});
