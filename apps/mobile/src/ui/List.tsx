import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { space } from './theme';

export type ListHandle<T> = FlashListRef<T>;

const PADDING = { paddingBottom: space.xxl };
// A filtered list starts from its top, not from the row that was in sight.
const NO_ANCHORING = { disabled: true };

/** Rows are kept ready this far beyond the screen, so that a fling on a slow phone meets no gap. */
const DRAW_DISTANCE = 800;
const DRAW_STEP = 200;
const STEP_MS = 120;

/**
 * On web a row's size is reported a moment late, to the handler that it had then. If the list has been filtered
 * meanwhile, that handler asks FlashList for a row that is gone, and it throws. So the newest handler gets the report.
 */
function Cell({ onLayout, index: _index, ...rest }: ViewProps & { index: number }) {
  const newest = useRef(onLayout);
  useLayoutEffect(() => void (newest.current = onLayout));
  return <View {...rest} onLayout={(event) => newest.current?.(event)} />;
}

/** A long list, inside `<Screen scroll={false}>`. It draws the rows in sight first, and those around them in steps. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<ListHandle<T>> }) {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (drawDistance >= DRAW_DISTANCE) return;
    const timer = setTimeout(() => setDrawDistance(drawDistance + DRAW_STEP), STEP_MS);
    return () => clearTimeout(timer);
  }, [drawDistance]);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={NO_ANCHORING}
      drawDistance={drawDistance}
      CellRendererComponent={Cell}
      {...props}
    />
  );
}
