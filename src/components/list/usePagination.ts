import { useState } from 'react';

const PAGE_SIZE = 50;
/** Consecutive pages overlap, so that a row can be dragged from one to the next. */
const PAGE_STEP = 40;

/** Limits the rows of a list that cannot be virtualised. An added item shows the last page. */
export function usePagination<Item>(items: readonly Item[]) {
  const itemCount = items.length;
  const [preferredStartIndex, setPreferredStartIndex] = useState(0);
  const [previousItemCount, setPreviousItemCount] = useState(itemCount);
  if (itemCount !== previousItemCount) {
    setPreviousItemCount(itemCount);
    if (itemCount > previousItemCount) setPreferredStartIndex(itemCount);
  }

  const startIndex = Math.max(0, Math.min(preferredStartIndex, itemCount - PAGE_SIZE));

  return {
    startIndex,
    pageItems: items.slice(startIndex, startIndex + PAGE_SIZE),
    hasPreviousPage: startIndex > 0,
    hasNextPage: startIndex + PAGE_SIZE < itemCount,
    changePage: (direction: -1 | 1) => setPreferredStartIndex(startIndex + direction * PAGE_STEP),
    /** Moves the page by the fewest rows that include `index`. */
    showIndex: (index: number) =>
      setPreferredStartIndex(Math.max(index + 1 - PAGE_SIZE, Math.min(startIndex, index))),
  };
}

export type Pagination = ReturnType<typeof usePagination>;
