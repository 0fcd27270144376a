export const NotesRows = (): null => null;
