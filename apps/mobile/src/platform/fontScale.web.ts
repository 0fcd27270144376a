const DEFAULT_PIXELS = 16;
let scale: number | undefined;

/** The browser's own font size setting, which react-native-web ignores. */
export const useFontScale = (): number =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_PIXELS);
