import { useRef } from "react";

import { space } from "../../constants/metrics";

/**
 * Scrolls a sheet just far enough to show one part of it, and never past that part's top. Returns
 * the props of the `scroller` and of the `part`.
 */
export function useOpeningScroll(enabled) {
  const ref = useRef(null);
  const measured = useRef({});

  function measure(change) {
    const { room, top, height } = Object.assign(measured.current, change);
    const y = Math.min(top + height + space.sm - room, top - space.sm);
    if (enabled && y > 0) ref.current.scrollTo({ y, animated: false });
  }

  return {
    scroller: {
      ref,
      // Only the first: a later one is the keyboard's doing.
      onLayout: ({ nativeEvent: { layout } }) =>
        measured.current.room ?? measure({ room: layout.height }),
    },
    part: {
      onLayout: ({ nativeEvent: { layout } }) => measure({ top: layout.y, height: layout.height }),
    },
  };
}
