import { createContext } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

/** The open sheets and dialogs, topmost last. */
export const useOverlayStore = create(() => ({ overlays: [] }));

export const OverlayIdContext = createContext(null);

let nextOverlayId = 0;

/**
 * Shows `Component` above the screens, with `props` and `onClose`. Resolves to the value passed to
 * `onClose`, or to undefined when the user dismisses it.
 */
export function openOverlay(Component, props) {
  Keyboard.dismiss();
  const id = nextOverlayId++;
  return new Promise(resolve => {
    function closeOverlay(result) {
      Keyboard.dismiss();
      // Resolved first, so that the caller's update shares a render with the overlay's removal.
      resolve(result);
      useOverlayStore.setState(({ overlays }) => ({
        overlays: overlays.filter(overlay => overlay.id !== id),
      }));
    }
    useOverlayStore.setState(({ overlays }) => ({
      overlays: [...overlays, { id, Component, props, closeOverlay }],
    }));
  });
}

export function closeAllOverlays() {
  useOverlayStore
    .getState()
    .overlays.forEach(overlay => overlay.closeOverlay());
}

/** Hides the open overlays with their state kept, so that a screen can be shown in front of them. */
export function setOverlaysSuspended(isSuspended) {
  useOverlayStore.setState(({ overlays }) => ({
    overlays: overlays.map(overlay => ({ ...overlay, isSuspended })),
  }));
}

export function selectActiveOverlay({ overlays }) {
  const topOverlay = overlays.at(-1);
  return topOverlay?.isSuspended ? undefined : topOverlay;
}
