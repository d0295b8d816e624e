import { useFocusEffect } from '@react-navigation/native';
import { omit, sum } from 'es-toolkit';
import { useCallback, useId, useState } from 'react';
import { create } from 'zustand';

const useBarHeightStore = create(() => ({}));

/**
 * Counts a bar, with `marginBottom` beneath it, in `useBottomBarsHeight` while its screen is
 * focused. Returns the bar's `onLayout`.
 */
export function useBottomBarLayout(marginBottom = 0) {
  const id = useId();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useBarHeightStore.setState({ [id]: height + marginBottom });
      return () =>
        useBarHeightStore.setState(
          heightsById => omit(heightsById, [id]),
          true,
        );
    }, [id, height, marginBottom]),
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

/** Returns the total height of the focused screen's tab bar, footer and floating button. */
export function useBottomBarsHeight() {
  return useBarHeightStore(heightsById => sum(Object.values(heightsById)));
}
