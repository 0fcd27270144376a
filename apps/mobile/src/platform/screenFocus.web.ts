import type { View } from 'react-native';

const lastUsed = new WeakMap<HTMLElement, HTMLElement>();

function take(screen: HTMLElement) {
  // The screen has focused a field by itself, or a sheet is open over it.
  if (screen.contains(document.activeElement) || document.querySelector('[aria-modal=true]')) return;
  lastUsed.get(screen)?.focus({ preventScroll: true });
  const title = screen.querySelector('h1');
  if (!title || screen.contains(document.activeElement)) return;
  title.tabIndex = -1;
  title.focus({ preventScroll: true });
}

/**
 * Moves the focus to a screen that has come into sight: to the control by which it was left, or else to its title.
 * Gives a function to call when the screen is left.
 */
export function focusScreen(view: View | null): (() => void) | undefined {
  if (!(view instanceof HTMLElement)) return;
  function remember(this: HTMLElement, { target }: FocusEvent) {
    // Going back to a field would raise a phone's keyboard.
    if (target instanceof HTMLElement && !target.matches('input, textarea')) lastUsed.set(this, target);
  }
  view.addEventListener('focusin', remember);
  const frame = requestAnimationFrame(() => take(view));
  return () => {
    cancelAnimationFrame(frame);
    view.removeEventListener('focusin', remember);
  };
}
