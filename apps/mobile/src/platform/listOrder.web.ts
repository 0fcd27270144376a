/** A list places each row by an inline offset. */
const ROW = '[style*="position: absolute"][style*="top:"]';
const TAB_STOP = '[tabindex="0"]:not(:disabled), input, textarea';

const listOf = (element: EventTarget | null) =>
  element instanceof HTMLElement ? element.closest(ROW)?.parentElement : null;
const stopsIn = (element: Element) => [...element.querySelectorAll<HTMLElement>(TAB_STOP)];

function stopsAsSeen(list: HTMLElement): HTMLElement[] {
  const rows = [...list.querySelectorAll<HTMLElement>(`:scope > ${ROW}`)];
  return rows.sort((a, b) => a.offsetTop - b.offsetTop).flatMap(stopsIn);
}

/** A long list reuses its rows, so the page's order is not the order on screen. This makes Tab follow the screen. */
export function keepListOrder(): void {
  let step = 0;

  function move(event: KeyboardEvent) {
    step = event.key !== 'Tab' ? 0 : event.shiftKey ? -1 : 1;
    const list = step ? listOf(event.target) : null;
    if (!list) return;
    const stops = stopsAsSeen(list);
    const next = stops[stops.indexOf(event.target as HTMLElement) + step];
    if (next) {
      event.preventDefault();
      next.focus();
    } else {
      // The browser goes on from the list's last stop in the page, and so leaves the list.
      stopsIn(list)
        .at(step > 0 ? -1 : 0)
        ?.focus({ preventScroll: true });
    }
  }

  function enter({ target, relatedTarget }: FocusEvent) {
    const list = step ? listOf(target) : null;
    if (list && list !== listOf(relatedTarget))
      stopsAsSeen(list)
        .at(step > 0 ? 0 : -1)
        ?.focus();
  }

  document.addEventListener('keydown', move, true);
  document.addEventListener('focusin', enter);
  for (const end of ['keyup', 'pointerdown']) document.addEventListener(end, () => (step = 0), true);
}
