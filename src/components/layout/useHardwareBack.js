import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { selectActiveOverlay, useOverlayStore } from '../overlays/overlayStore';

const hasActiveOverlay = () =>
  Boolean(selectActiveOverlay(useOverlayStore.getState()));

function useHardwareBack(onBack, isEnabled) {
  const consumeBackPress = useEffectEvent(() => {
    if (!onBack || !isEnabled()) {
      return false;
    }
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () =>
            consumeBackPress(),
          )
        : null;
    return () => subscription?.remove();
  }, []);
}

/** Android calls the newest listener first, so the topmost overlay takes the back button. */
export function useOverlayBack(onBack) {
  useHardwareBack(onBack, hasActiveOverlay);
}

/** Makes Android back call `onBack`, if it is defined, instead of closing the screen. */
export function useScreenBack(onBack) {
  const navigation = useNavigation();
  useHardwareBack(onBack, () => navigation.isFocused() && !hasActiveOverlay());
}
