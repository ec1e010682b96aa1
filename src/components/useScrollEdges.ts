import { useRef, useState } from "react";
import type { ScrollViewProps } from "react-native";

/** Whether content continues out of view beyond each edge of a scroll view. */
export interface ScrollEdges {
  hasContentAbove: boolean;
  hasContentBelow: boolean;
}

/** The distance that only padding takes up at either end of the content. */
const EDGE_TOLERANCE = 4;

/** Returns the edges, and the scroll view props that keep them current. */
export function useScrollEdges(): [ScrollEdges, ScrollViewProps] {
  const metrics = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const [hasContentAbove, setHasContentAbove] = useState(false);
  const [hasContentBelow, setHasContentBelow] = useState(false);

  function updateMetrics(changes: Partial<typeof metrics.current>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, contentHeight, viewportHeight } = metrics.current;
    setHasContentAbove(offset > EDGE_TOLERANCE);
    setHasContentBelow(
      viewportHeight > 0 && contentHeight - viewportHeight - offset > EDGE_TOLERANCE,
    );
  }

  return [
    { hasContentAbove, hasContentBelow },
    {
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  ];
}
