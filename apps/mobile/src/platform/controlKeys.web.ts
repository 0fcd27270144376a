import { keepListOrder } from './listOrder.web';

/** react-native-web draws these as plain elements, gives them no Space, and gives links no Enter either. */
const LINK = '[role=link]:not(a)';
const OPTION = '[role=radio], [role=tab]';
const CONTROL = `${LINK}, ${OPTION}, [role=checkbox]`;

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function controlOf({ target, altKey, ctrlKey, metaKey }: KeyboardEvent): HTMLElement | null {
  const plain = !altKey && !ctrlKey && !metaKey;
  return plain && target instanceof HTMLElement && target.matches(CONTROL) ? target : null;
}

/** Arrows only move: choosing an answer in a test cannot be undone. */
function focusNeighbour(option: HTMLElement, step: number) {
  const group = option.closest('[role=radiogroup], [role=tablist]');
  const options = [...(group?.querySelectorAll<HTMLElement>(OPTION) ?? [])];
  options.at((options.indexOf(option) + step) % options.length)?.focus();
}

export function listenForControlKeys(): void {
  let held: HTMLElement | null = null;

  function down(event: KeyboardEvent) {
    const control = controlOf(event);
    const step = STEPS[event.key];
    if (!control) return;
    if (event.key === ' ') held = control;
    else if (event.key === 'Enter' && control.matches(LINK)) control.click();
    else if (step && control.matches(OPTION)) focusNeighbour(control, step);
    else return;
    event.preventDefault();
  }

  function up(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    if (held === event.target) held?.click();
    held = null;
  }

  // A pressable stops Enter from bubbling.
  document.addEventListener('keydown', down, true);
  document.addEventListener('keyup', up, true);
  keepListOrder();
}
