import { locateAnchor, type Place } from '@traffic-law/core/anchors';
import { paragraphsOf, type Provision } from '@traffic-law/pack/law';
import { useMemo } from 'react';
import { useRecords } from '../../data/personal';
import { bookmarks, type Bookmark } from './records';

export interface PlacedBookmark {
  bookmark: Bookmark;
  /** Null when its words are no longer in the text. */
  place: Place | null;
}

export const placeOf = ({ anchor }: Bookmark, provision: Provision): Place | null =>
  locateAnchor(anchor, paragraphsOf(provision));

/** A provision's bookmarks, each found anew in the text of the open pack. */
export function usePlacedBookmarks(provision: Provision): PlacedBookmark[] {
  const { data } = useRecords(bookmarks, { group: provision.id });
  return useMemo(
    () => data?.map((bookmark) => ({ bookmark, place: placeOf(bookmark, provision) })) ?? [],
    [data, provision],
  );
}
