import { createContext } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

/** The enclosing scroll view, which scrolls when a row is dragged to its edge. */
export const ScrollViewRefContext = createContext<AnimatedRef<ScrollView> | undefined>(undefined);
