import { useRef, useState } from 'react';

// Scroll offsets are fractional, and a row's own padding may stay out of sight.
const SLACK = 8;
// The sheet's gap above the tail and its padding below.
const TAIL_MARGINS = 32;
const PAGE_OVERLAP = 0.15;

/**
 * Tracks whether rows lie below what the holder has scrolled past. What follows the rows gets
 * `onTailLayout`. When `values` changes, rows that are out of sight count as unseen again.
 */
export function useFold(values) {
  const scroller = useRef(null);
  const [size, setSize] = useState({ viewport: 0, content: 0, tail: 0 });
  const [reached, setReached] = useState({ values, furthest: 0, last: 0 });
  const measured = (part, height) => setSize((before) => ({ ...before, [part]: height }));
  if (reached.values !== values) setReached({ ...reached, values, furthest: reached.last });

  const rowsEnd = size.content - size.tail - TAIL_MARGINS;
  return {
    rowsBelow:
      size.viewport > 0 && size.tail > 0 && reached.furthest + size.viewport + SLACK < rowsEnd,
    // A page at a time, so that no row is skipped on the way.
    showMore: () =>
      scroller.current.scrollTo({ y: reached.last + size.viewport * (1 - PAGE_OVERLAP) }),
    onTailLayout: (event) => measured('tail', event.nativeEvent.layout.height),
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 50,
      onLayout: (event) => measured('viewport', event.nativeEvent.layout.height),
      onContentSizeChange: (_, height) => measured('content', height),
      onScroll({
        nativeEvent: {
          contentOffset: { y },
        },
      }) {
        setReached((before) => ({ ...before, furthest: Math.max(before.furthest, y), last: y }));
      },
    },
  };
}
