import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLineHeight } from '@/hooks/useLineHeight';

it.each([
  [1, 22],
  [1.5, 33],
  [3, 44],
])('at fontScale=%d returns %d for a row', (fontScale, expectedHeight) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  expect(renderHook(() => useLineHeight('row')).result.current).toBe(expectedHeight);
});
