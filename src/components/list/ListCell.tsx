import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The container of a FlashList row. FlashList throws on a layout event that arrives after the data
 * has shrunk, so the event goes to the cell's current handler, or nowhere once it has unmounted.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} testID="list-cell" onLayout={(event) => onLayoutRef.current?.(event)} />
  );
}
