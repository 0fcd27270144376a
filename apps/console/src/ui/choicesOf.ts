/** Names by value, as react-admin's inputs take them. */
export const choicesOf = (names: Record<string, string>) =>
  Object.entries(names).map(([id, name]) => ({ id, name }));
