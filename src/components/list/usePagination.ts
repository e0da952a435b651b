import { useState } from 'react';

const PAGE_SIZE = 50;
/** Consecutive pages overlap, so that a row can be dragged from one to the next. */
const PAGE_STEP = 40;

/** A range of indexes, without `endIndex`. */
export interface Page {
  startIndex: number;
  endIndex: number;
}

function createPage(preferredStartIndex: number, itemCount: number): Page {
  const startIndex = Math.max(0, Math.min(preferredStartIndex, itemCount - PAGE_SIZE));
  return { startIndex, endIndex: Math.min(startIndex + PAGE_SIZE, itemCount) };
}

/** Limits the rows of a list that cannot be virtualised. An added item shows the last page. */
export function usePagination(itemCount: number) {
  const [preferredStartIndex, setPreferredStartIndex] = useState(0);
  const [previousItemCount, setPreviousItemCount] = useState(itemCount);
  if (itemCount !== previousItemCount) {
    setPreviousItemCount(itemCount);
    if (itemCount > previousItemCount) setPreferredStartIndex(itemCount);
  }

  const { startIndex, endIndex } = createPage(preferredStartIndex, itemCount);

  return {
    itemCount,
    startIndex,
    endIndex,
    previousPage: startIndex > 0 ? createPage(startIndex - PAGE_STEP, itemCount) : null,
    nextPage: endIndex < itemCount ? createPage(startIndex + PAGE_STEP, itemCount) : null,
    showPage: (page: Page) => setPreferredStartIndex(page.startIndex),
    /** Moves the page by the fewest rows that include `index`. */
    showIndex: (index: number) =>
      setPreferredStartIndex(Math.max(index + 1 - PAGE_SIZE, Math.min(startIndex, index))),
  };
}

export type Pagination = ReturnType<typeof usePagination>;
