import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard, useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';

/** A heading and the best three. */
const FIRST_LINES = 4;
const PAUSE_MS = 220;
/** No line is shorter than this. */
const LINE_HEIGHT = 70;

interface GrowingList {
  count: number;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
}

/**
 * How many lines of a list to draw: a few while its content changes with every key, a screen more once that pauses,
 * and another near the end. A recycling list measures its rows on each change, which made typing twice as slow.
 */
export function useGrowingList(content: unknown): GrowingList {
  const ref = useRef<ScrollView>(null);
  const scrolled = useRef(false);
  const step = Math.ceil(useWindowDimensions().height / LINE_HEIGHT);
  const [grown, setGrown] = useState({ content, count: FIRST_LINES });
  const count = grown.content === content ? grown.count : FIRST_LINES;

  useEffect(() => {
    if (scrolled.current) ref.current?.scrollTo({ y: 0, animated: false });
    const timer = setTimeout(
      () =>
        setGrown((last) =>
          last.content === content && last.count > step ? last : { content, count: FIRST_LINES + step },
        ),
      PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [content, step]);

  return {
    count,
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onScrollBeginDrag: Keyboard.dismiss,
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        scrolled.current = contentOffset.y > 0;
        const nearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
        if (scrolled.current && nearEnd) setGrown({ content, count: count + step });
      },
    },
  };
}
