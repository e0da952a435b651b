import { useState } from 'react';

import type { Rotation } from '@/domain/schemas/rotation';

/**
 * Returns `currentIndex` without its wrap to 0, so that an angle derived from it keeps its
 * direction. It decreases only on Undo, which is the one move that also lowers `eventCount`.
 */
export function useUnwrappedIndex(
  { memberIds, currentIndex }: Rotation,
  eventCount: number,
): number {
  const [previous, setPrevious] = useState({
    currentIndex,
    eventCount,
    unwrappedIndex: currentIndex,
  });
  if (currentIndex === previous.currentIndex && eventCount === previous.eventCount)
    return previous.unwrappedIndex;

  const countSteps = (startIndex: number, endIndex: number) =>
    (endIndex - startIndex + memberIds.length) % memberIds.length;
  const unwrappedIndex =
    eventCount < previous.eventCount
      ? previous.unwrappedIndex - countSteps(currentIndex, previous.currentIndex)
      : previous.unwrappedIndex + countSteps(previous.currentIndex, currentIndex);
  setPrevious({ currentIndex, eventCount, unwrappedIndex });
  return unwrappedIndex;
}
