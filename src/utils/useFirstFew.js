import { useState } from 'react';

const GROWTH = 4;

/** The start of a list that may be too long to draw at once. `showMore` is undefined once all of it is shown. */
export function useFirstFew(list, firstCount) {
  const [count, setCount] = useState(firstCount);
  return {
    shown: list.slice(0, count),
    showMore: list.length > count ? () => setCount(count * GROWTH) : undefined,
  };
}
