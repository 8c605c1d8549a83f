import { useRef, useState } from 'react';

// Scroll offsets are fractional, and a row's own padding may stay out of sight.
const SLACK = 8;
// The sheet's gap above the tail and its padding below.
const TAIL_MARGINS = 32;
const PAGE_OVERLAP = 0.15;

/**
 * Tracks whether rows lie below the furthest point that has been on screen. What follows the rows
 * gets `onTailLayout`. When `values` changes, rows that are out of sight count as unseen again.
 */
export function useFold(values) {
  const scroller = useRef(null);
  const [view, setView] = useState({
    values,
    offset: 0,
    viewport: 0,
    content: 0,
    tail: 0,
    seen: 0,
  });
  const { offset, viewport, content, tail, seen } = view;
  if (view.values !== values) setView({ ...view, values, seen: offset + viewport });

  // `seen` only grows, so a button whose new label makes the footer taller cannot flip back.
  const measured = (change) =>
    setView((before) => {
      const after = { ...before, ...change };
      return { ...after, seen: Math.max(after.seen, after.offset + after.viewport) };
    });

  return {
    rowsBelow: viewport > 0 && tail > 0 && seen + SLACK < content - tail - TAIL_MARGINS,
    // A page at a time, so that no row is skipped on the way.
    showMore: () => scroller.current.scrollTo({ y: offset + viewport * (1 - PAGE_OVERLAP) }),
    onTailLayout: (event) => measured({ tail: event.nativeEvent.layout.height }),
    scrollProps: {
      ref: scroller,
      scrollEventThrottle: 50,
      onLayout: (event) => measured({ viewport: event.nativeEvent.layout.height }),
      onContentSizeChange: (_, height) => measured({ content: height }),
      onScroll: (event) => measured({ offset: event.nativeEvent.contentOffset.y }),
    },
  };
}
