import { useRecords } from '../../data/personal';
import { useStrings } from '../../i18n';
import { Section } from '../../ui';
import { notes } from './records';
import { BookmarkRow, NoteRow } from './rows';
import { strings } from './strings';
import type { PlacedBookmark } from './usePlacedBookmarks';

interface OwnMarginaliaProps {
  provisionId: string;
  placed: PlacedBookmark[];
  onShow: (paragraph: number) => void;
}

/** The user's notes and bookmarks on a provision, shown with its text. */
export function OwnMarginalia({ provisionId, placed, onShow }: OwnMarginaliaProps) {
  const t = useStrings(strings);
  const own = useRecords(notes, { group: provisionId }).data ?? [];
  if (own.length + placed.length === 0) return null;
  return (
    <Section title={t.yours}>
      {own.map((note) => (
        <NoteRow key={note.id} note={note} inReader />
      ))}
      {placed.map(({ bookmark, place }) => (
        <BookmarkRow
          key={bookmark.id}
          bookmark={bookmark}
          inReader
          lost={!place}
          onPress={place ? () => onShow(place.paragraph) : undefined}
        />
      ))}
    </Section>
  );
}
