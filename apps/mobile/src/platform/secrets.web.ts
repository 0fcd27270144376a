const keyOf = (name: string) => `secret:${name}`;

/** A browser has no keychain. These stay apart from the personal store, so that no export holds them. */
export const secrets = {
  get: async (name: string): Promise<string | null> => localStorage.getItem(keyOf(name)),
  set: async (name: string, value: string): Promise<void> => localStorage.setItem(keyOf(name), value),
  remove: async (name: string): Promise<void> => localStorage.removeItem(keyOf(name)),
};
