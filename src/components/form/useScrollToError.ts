import { createContext, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

/** Space kept above an error, so that its field is also visible. */
const SCROLL_MARGIN = 140;

/** The views of the field errors that are mounted in the enclosing form. */
export const FieldErrorViewsContext = createContext<Set<View> | null>(null);

/** Lets a form's scroll container reveal the first field error after a submit. */
export function useScrollToError() {
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  const scrollToError = () => {
    // The errors of this submit mount in the next render.
    requestAnimationFrame(() => {
      const [errorView] = errorViews;
      if (!contentRef.current) return;
      errorView?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN) });
      });
    });
  };

  return { scrollViewRef, contentRef, errorViews, scrollToError };
}
