import { type PropsWithChildren, useContext, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { FormScrollContext } from './useFormScroll';

/** Scrolls the enclosing form to its children once, when they first have a height. */
export function ScrollIntoView({ children }: PropsWithChildren) {
  const formScroll = useContext(FormScrollContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    if (hasScrolledRef.current || nativeEvent.layout.height === 0 || !viewRef.current) return;
    hasScrolledRef.current = true;
    formScroll?.scrollToView(viewRef.current);
  };

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      {children}
    </View>
  );
}
