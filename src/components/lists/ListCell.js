import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. A layout event can arrive after its cell was removed or
 * recycled, and FlashList 2.3 throws if that cell's index is past the end of the data.
 */
export function ListCell({ ref, style, children, onLayout }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);
  return (
    <View
      ref={ref}
      style={style}
      onLayout={event => onLayoutRef.current?.(event)}
    >
      {children}
    </View>
  );
}
