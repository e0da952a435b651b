import { createContext, useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

/** Space kept above a revealed view, so that the field it belongs to is also visible. */
const SCROLL_MARGIN = 96;

interface FormScroll {
  /** The views of the field errors that are mounted in the form. */
  errorViews: Set<View>;
  scrollToView: (view: Pick<View, 'measureLayout'>) => void;
}

export const FormScrollContext = createContext<FormScroll | null>(null);

/** Lets a form's scroll container reveal an inline picker, or the first error after a submit. */
export function useFormScroll() {
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const contentRef = useRef<View>(null);
  const animated = !useReducedMotion();

  const formScroll = useMemo<FormScroll>(
    () => ({
      errorViews: new Set(),
      scrollToView: (view) => {
        if (!contentRef.current) return;
        view.measureLayout(contentRef.current, (_x, y) => {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_MARGIN), animated });
        });
      },
    }),
    [animated, scrollViewRef],
  );

  const scrollToError = () => {
    // The errors of this submit mount in the next render.
    requestAnimationFrame(() => {
      const [errorView] = formScroll.errorViews;
      if (errorView) formScroll.scrollToView(errorView);
    });
  };

  return { scrollViewRef, contentRef, formScroll, scrollToError };
}
