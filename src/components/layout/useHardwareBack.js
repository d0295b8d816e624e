import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import {
  OverlayIdContext,
  selectActiveOverlay,
  useOverlayStore,
} from '../overlays/overlayStore';

const getActiveOverlay = () => selectActiveOverlay(useOverlayStore.getState());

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

/** Makes Android back call `onBack` while this overlay is on top. A closed one stays mounted briefly. */
export function useOverlayBack(onBack) {
  const overlayId = use(OverlayIdContext);
  useHardwareBack(onBack, () => getActiveOverlay()?.id === overlayId);
}

/** Makes Android back call `onBack`, if it is defined, instead of closing the screen. */
export function useScreenBack(onBack) {
  const navigation = useNavigation();
  useHardwareBack(onBack, () => navigation.isFocused() && !getActiveOverlay());
}
