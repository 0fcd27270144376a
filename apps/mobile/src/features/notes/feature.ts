import type { Feature } from '../../navigation/routes';
import { BookmarksScreen } from './BookmarksScreen';
import { NoteScreen } from './NoteScreen';
import { NotesScreen } from './NotesScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Notes: object;
    /** A note that is not stored yet is made by its first letter. */
    Note: { id: string; provisionId?: string };
    Bookmarks: object;
  }
}

export const feature: Feature = {
  screens: {
    Notes: { path: 'profile/notes', tab: 'Profile', component: () => NotesScreen },
    Note: { path: 'profile/notes/:id', tab: 'Profile', component: () => NoteScreen },
    Bookmarks: { path: 'profile/bookmarks', tab: 'Profile', component: () => BookmarksScreen },
  },
};
