import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { space } from './theme';

export type ListHandle<T> = FlashListRef<T>;

const PADDING = { paddingBottom: space.xxl };
// A filtered list starts from its top, not from the row that was in sight.
const NO_ANCHORING = { disabled: true };

/** A long list, inside `<Screen scroll={false}>`. Only the rows in sight are mounted. */
export function List<T>(props: FlashListProps<T> & { ref?: Ref<ListHandle<T>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={NO_ANCHORING}
      {...props}
    />
  );
}
