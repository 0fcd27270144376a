export const UpdateNotice = (): null => null;
export const UpdateRows = (): null => null;
